import type { Context } from "../../context";

export async function eraseSavedOf({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom("savedItems").where("userId", "=", userId).execute();
  await db.deleteFrom("savedSearches").where("userId", "=", userId).execute();
}
