import type { SignedIn } from "@outlend/shared/contracts/auth";
import type { SocialSignUp } from "@outlend/shared/contracts/socialSignIn";
import { HOUR_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { Refusal } from "../../refusal";
import { createAccount } from "../accounts/createAccount";
import { readToken, signToken } from "./signedTokens";
import { startSignIn } from "./signIns";

const PURPOSE = "social-sign-up";

interface Identity {
  issuer: string;
  subject: string;
  email: string;
  appleToken: string | null;
}

/** Carries a checked identity through the sign-up steps, so that nothing is stored before them. */
export function signSignUpToken(context: Context, identity: Identity): string {
  return signToken(context, PURPOSE, { identity }, HOUR_MS);
}

export async function socialSignUp(
  context: Context,
  { signUpToken, ...student }: SocialSignUp,
): Promise<SignedIn> {
  const claims = readToken(context, PURPOSE, signUpToken);
  if (!claims) throw new Refusal("expired", "That sign-in has expired. Go back and start again.");
  const { issuer, subject, email, appleToken }: Identity = claims.identity;

  return inTransaction(context, async (tx) => {
    const userId = await createAccount(tx, { ...student, email, passwordHash: null });
    await tx.db
      .insertInto("socialIdentities")
      .values({ issuer, subject, userId, appleToken })
      .onConflict((conflict) => conflict.doNothing())
      .returning("userId")
      .executeTakeFirstOrThrow(
        () => new Refusal("conflict", "You already have an account. Sign in instead."),
      );
    return startSignIn(tx, userId);
  });
}
