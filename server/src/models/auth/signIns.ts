import type { SignedIn } from "@outlend/shared/contracts/auth";
import { DAY_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { closeSocketsOf } from "../../realtime/userEvents";
import { getAccount } from "../accounts/getAccount";
import { signAccessToken } from "./accessTokens";
import type { Student } from "./identifyStudent";
import { fingerprint, newSecret } from "./secrets";

/** A sign-in ends when its phone hasn't refreshed for this long. */
export const IDLE_SIGN_IN_MS = 60 * DAY_MS;

export async function startSignIn(context: Context, userId: string): Promise<SignedIn> {
  const refreshToken = newSecret();
  const { id } = await context.db
    .insertInto("signIns")
    .values({ userId, tokenHash: fingerprint(refreshToken), rotatedAt: context.clock.now() })
    .returning("id")
    .executeTakeFirstOrThrow();
  const user = await getAccount(context, userId);
  return { accessToken: signAccessToken(context, userId, id), refreshToken, user };
}

export async function endSignIn(context: Context, refreshToken: string): Promise<void> {
  const hash = fingerprint(refreshToken);
  const ended = await context.db
    .deleteFrom("signIns")
    .where((eb) => eb.or({ tokenHash: hash, previousTokenHash: hash }))
    .returning("userId")
    .executeTakeFirst();
  if (ended) await closeSocketsOf(context, ended.userId);
}

export async function endCurrentSignIn(context: Context, student: Student): Promise<void> {
  await context.db.deleteFrom("signIns").where("id", "=", student.signInId).execute();
  await closeSocketsOf(context, student.id);
}

export async function endSignInsOf(
  context: Context,
  userId: string,
  keptSignInId?: string,
): Promise<void> {
  await context.db
    .deleteFrom("signIns")
    .where("userId", "=", userId)
    .where("id", "is distinct from", keptSignInId ?? null)
    .execute();
  await closeSocketsOf(context, userId);
}
