import type { Refresh, Tokens } from "@outlend/shared/contracts/auth";
import { later } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { signAccessToken } from "./accessTokens";
import { fingerprint, keyedHash, newSecret } from "./secrets";
import { endSignIn, IDLE_SIGN_IN_MS } from "./signIns";

/**
 * Swaps a refresh token for the next one. That is worked out from the request, so a phone whose
 * answer was lost can repeat it, with the same retry key, and be given the same token.
 */
export async function rotateSignIn(
  context: Context,
  { refreshToken: usedToken, retryKey = newSecret() }: Refresh,
): Promise<Tokens> {
  const now = context.clock.now();
  const refreshToken = keyedHash(context.settings, "refresh", usedToken, retryKey);
  const usedHash = fingerprint(usedToken);
  const nextHash = fingerprint(refreshToken);
  const signIn = await context.db
    .updateTable("signIns")
    .set({ tokenHash: nextHash, previousTokenHash: usedHash, rotatedAt: now })
    .where("tokenHash", "in", [usedHash, nextHash])
    .where("rotatedAt", ">", later(now, -IDLE_SIGN_IN_MS))
    .returning(["id", "userId"])
    .executeTakeFirst();

  if (!signIn) {
    // A used token that comes back any other way may have been stolen, so its sign-in ends.
    await endSignIn(context, usedToken);
    throw new Refusal("unauthenticated", "Sign in again to continue.");
  }
  return { accessToken: signAccessToken(context, signIn.userId, signIn.id), refreshToken };
}
