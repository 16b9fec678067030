import type { SignedIn, SignUp } from "@outlend/shared/contracts/auth";
import type { Context } from "../../context";
import { createAccount } from "../accounts/createAccount";
import { hashPassword } from "./passwords";
import { startSignIn } from "./signIns";

export async function signUp(
  context: Context,
  { password, ...details }: SignUp,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(context.settings, password);
  const userId = await createAccount(context, { ...details, passwordHash });
  return startSignIn(context, userId);
}
