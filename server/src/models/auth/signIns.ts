import type { SignedIn, Tokens } from "@outlend/shared/contracts/auth";
import { DAY_MS, later } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { closeSocketsOf } from "../../realtime/userEvents";
import { Refusal } from "../../refusal";
import { getAccount } from "../accounts/getAccount";
import { signAccessToken } from "./accessTokens";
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

export async function rotateSignIn(context: Context, usedToken: string): Promise<Tokens> {
  const now = context.clock.now();
  const usedHash = fingerprint(usedToken);
  const refreshToken = newSecret();
  const signIn = await context.db
    .updateTable("signIns")
    .set({ tokenHash: fingerprint(refreshToken), previousTokenHash: usedHash, rotatedAt: now })
    .where("tokenHash", "=", usedHash)
    .where("rotatedAt", ">", later(now, -IDLE_SIGN_IN_MS))
    .returning(["id", "userId"])
    .executeTakeFirst();

  if (!signIn) {
    // A token that comes back after it was used may have been stolen, so its sign-in ends.
    await endSignIn(context, usedToken);
    throw new Refusal("unauthenticated", "Sign in again to continue.");
  }
  return { accessToken: signAccessToken(context, signIn.userId, signIn.id), refreshToken };
}
