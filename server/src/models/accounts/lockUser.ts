import type { Context } from "../../context";

/** Makes changes to what one user owns take turns, until the transaction ends. */
export async function lockUser({ db }: Context, userId: string): Promise<void> {
  await db.selectFrom("users").select("id").where("id", "=", userId).forNoKeyUpdate().execute();
}
