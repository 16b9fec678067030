import type { Context } from "../../context";
import { notFound } from "../../refusal";

/** Makes one student's tries, and moderators' decisions on them, happen one at a time. */
export async function lockApplicant({ db }: Context, userId: string): Promise<void> {
  await db
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound("account"));
}
