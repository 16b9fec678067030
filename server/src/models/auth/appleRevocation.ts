import { z } from "zod";
import type { Context } from "../../context";
import { enqueue, type JobKind } from "../../jobs/queue";
import { invalidField, Refusal } from "../../refusal";

// App Review requires that deleting an account revokes its Sign in with Apple.

interface Revocation {
  appleToken: string;
}

export const revokeAppleTokenJob: JobKind<Revocation> = {
  name: "revoke_apple_token",
  payload: z.object({ appleToken: z.string() }),
};

/** The token to keep for revoking this sign-in. It is of no use without the operator's key. */
export async function fetchAppleToken(context: Context, code: string | undefined): Promise<string> {
  if (!code) throw invalidField("authorizationCode", "Apple's sign-in didn't finish. Try again.");
  try {
    return await context.appleTokens.redeem(code);
  } catch (err) {
    context.logger.error({ err }, "Apple gave no token for a sign-in");
    throw new Refusal("unavailable", "Signing in with Apple didn't work. Try again shortly.");
  }
}

/** Revoking is left to a job, so that an outage at Apple never holds up a deletion. */
export async function queueAppleRevocation(tx: Context, userId: string): Promise<void> {
  const identity = await tx.db
    .selectFrom("socialIdentities")
    .select("appleToken")
    .where("userId", "=", userId)
    .executeTakeFirst();
  const appleToken = identity?.appleToken;
  if (appleToken) await enqueue(tx, revokeAppleTokenJob, { appleToken });
}

export function revokeAppleToken(context: Context, { appleToken }: Revocation): Promise<void> {
  return context.appleTokens.revoke(appleToken);
}
