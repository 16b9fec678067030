import type { Context } from "../../context";

/** For moderators. Neither participant is served its words or photo again. */
export async function hideMessage({ db, clock }: Context, id: string): Promise<void> {
  await db
    .updateTable("messages")
    .set({ hiddenAt: clock.now() })
    .where("id", "=", id)
    .where("hiddenAt", "is", null)
    .execute();
}
