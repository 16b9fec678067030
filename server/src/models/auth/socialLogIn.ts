import type { SignedIn } from "@outlend/shared/contracts/auth";
import { emailSchema } from "@outlend/shared/contracts/common";
import type { Newcomer, SocialLogin } from "@outlend/shared/contracts/socialSignIn";
import { displayNameSchema } from "@outlend/shared/contracts/users";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { fetchAppleToken } from "./appleRevocation";
import { checkIdToken, type IdClaims } from "./checkIdToken";
import { startSignIn } from "./signIns";
import { signSignUpToken } from "./socialSignUp";

export async function socialLogIn(
  context: Context,
  { idToken, authorizationCode }: SocialLogin,
): Promise<SignedIn | Newcomer> {
  const claims = await checkIdToken(context, idToken);
  const isApple = claims.iss === context.settings.APPLE_ISSUER;
  const appleToken = isApple ? await fetchAppleToken(context, authorizationCode) : null;

  const identity = await context.db
    .updateTable("socialIdentities")
    .set({ appleToken })
    .where("issuer", "=", claims.iss)
    .where("subject", "=", claims.sub)
    .returning("userId")
    .executeTakeFirst();
  return identity ? startSignIn(context, identity.userId) : toNewcomer(context, claims, appleToken);
}

async function toNewcomer(
  context: Context,
  claims: IdClaims,
  appleToken: string | null,
): Promise<Newcomer> {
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

  const identity = { issuer: claims.iss, subject: claims.sub, email, appleToken };
  return {
    signUpToken: signSignUpToken(context, identity),
    email,
    suggestedName: displayNameSchema.safeParse(claims.name).data ?? "",
  };
}
