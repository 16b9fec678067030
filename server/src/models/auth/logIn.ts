import type { Login, SignedIn } from "@outlend/shared/contracts/auth";
import { MINUTE_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { Refusal } from "../../refusal";
import { restoreAllowance, spendAllowance, type Allowance } from "./allowances";
import { passwordMatches } from "./passwords";
import { startSignIn } from "./signIns";

export const LOGIN_TRIES: Allowance = {
  name: "login",
  limit: 10,
  windowMs: 15 * MINUTE_MS,
  message: "Too many tries. Wait 15 minutes, or reset your password.",
};

const noMatch = (): Refusal =>
  new Refusal("wrong_credentials", "That email and password don't match.");

export async function logIn(context: Context, { email, password }: Login): Promise<SignedIn> {
  await spendAllowance(context, LOGIN_TRIES, email);
  const user = await context.db
    .selectFrom("users")
    .select(["id", "passwordHash"])
    .where("email", "=", email)
    .executeTakeFirst();

  const matches = await passwordMatches(context.settings, password, user?.passwordHash);
  if (!user || !matches) throw noMatch();
  await restoreAllowance(context, LOGIN_TRIES, email);

  return inTransaction(context, async (tx) => {
    // Comparing is slow, and meanwhile the password may have been replaced or the account deleted.
    await tx.db
      .selectFrom("users")
      .select("id")
      .where("id", "=", user.id)
      .where("passwordHash", "=", user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(noMatch);
    return startSignIn(tx, user.id);
  });
}
