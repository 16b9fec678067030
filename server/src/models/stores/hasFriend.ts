import type { Context } from "../../context";

export async function hasFriend(
  { db }: Context,
  storeId: string,
  friendId: string,
): Promise<boolean> {
  const friend = await db
    .selectFrom("friendOwners")
    .select("id")
    .where("id", "=", friendId)
    .where("storeId", "=", storeId)
    .where("archived", "=", false)
    .executeTakeFirst();
  return friend !== undefined;
}
