import type { Verification } from "@outlend/shared/contracts/verification";
import { DAY_MS, later } from "@outlend/shared/rules/dates";
import { RETRIES_A_DAY } from "@outlend/shared/rules/verification";
import type { Context } from "../../context";

/** A retry is any try after the first, unless our matcher failed on it. Oldest first. */
function retriesInLastDay({ db, clock }: Context, userId: string): Promise<{ createdAt: Date }[]> {
  return db
    .selectFrom("verifications")
    .select("createdAt")
    .where("userId", "=", userId)
    .where("attempt", ">", 1)
    .where("matchScore", "is not", null)
    .where("createdAt", ">", later(clock.now(), -DAY_MS))
    .orderBy("attempt")
    .execute();
}

export async function getVerification(context: Context, userId: string): Promise<Verification> {
  const latest = await context.db
    .selectFrom("users")
    .leftJoin("verifications", "verifications.userId", "users.id")
    .select(["users.verification as status", "verifications.rejectionReason"])
    .where("users.id", "=", userId)
    .orderBy("verifications.attempt", "desc")
    .limit(1)
    .executeTakeFirstOrThrow();

  const retries = await retriesInLastDay(context, userId);
  const nextToLapse = retries.at(-RETRIES_A_DAY);
  return {
    ...latest,
    retriesLeft: Math.max(0, RETRIES_A_DAY - retries.length),
    retryAt: nextToLapse ? later(nextToLapse.createdAt, DAY_MS).toISOString() : null,
  };
}
