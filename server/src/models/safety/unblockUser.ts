import type { Context } from "../../context";

/** Lifts only this person's block. One that the other made stays. */
export async function unblockUser(
  { db }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom("blockedUsers")
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
}
