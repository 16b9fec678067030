import type { SignedIn } from "@outlend/shared/contracts/auth";
import { emailSchema } from "@outlend/shared/contracts/common";
import type { Newcomer } from "@outlend/shared/contracts/socialSignIn";
import { displayNameSchema } from "@outlend/shared/contracts/users";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { checkIdToken, type IdClaims } from "./checkIdToken";
import { startSignIn } from "./signIns";
import { signSignUpToken } from "./socialSignUp";

export async function socialLogIn(context: Context, idToken: string): Promise<SignedIn | Newcomer> {
  const claims = await checkIdToken(context, idToken);
  const identity = await context.db
    .selectFrom("socialIdentities")
    .select("userId")
    .where("issuer", "=", claims.iss)
    .where("subject", "=", claims.sub)
    .executeTakeFirst();
  return identity ? startSignIn(context, identity.userId) : toNewcomer(context, claims);
}

async function toNewcomer(context: Context, claims: IdClaims): Promise<Newcomer> {
  const email = emailSchema.safeParse(claims.email).data;
  // Apple sends this flag as a string, and some issuers leave it out.
  if (!email || String(claims.email_verified) === "false") {
    throw new Refusal(
      "forbidden",
      "That account has no confirmed email. Create an account with your email instead.",
    );
  }

  const taken = await context.db
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
    .executeTakeFirst();
  if (taken) {
    throw new Refusal(
      "email_taken",
      "That email already has an account. Sign in the way you first did.",
    );
  }

  return {
    signUpToken: signSignUpToken(context, { issuer: claims.iss, subject: claims.sub, email }),
    email,
    suggestedName: displayNameSchema.safeParse(claims.name).data ?? "",
  };
}
