import type { SignedIn } from "@outlend/shared/contracts/auth";
import type { PasswordReset } from "@outlend/shared/contracts/passwords";
import { MINUTE_MS } from "@outlend/shared/rules/dates";
import { sql } from "kysely";
import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { inTransaction } from "../../db/transaction";
import { invalidField } from "../../refusal";
import { restoreAllowance, spendAllowance, type Allowance } from "./allowances";
import { LOGIN_TRIES } from "./logIn";
import { replacePassword } from "./replacePassword";
import { hashResetCode } from "./requestReset";
import { startSignIn } from "./signIns";

const CODE_TRIES: Allowance = {
  name: "reset-code",
  limit: 5,
  windowMs: 15 * MINUTE_MS,
  message: "Too many tries. Wait 15 minutes, then ask for a new code.",
};

export async function resetPassword(
  context: Context,
  { email, code, password }: PasswordReset,
): Promise<SignedIn> {
  await spendAllowance(context, CODE_TRIES, email);
  return inTransaction(context, async (tx) => {
    await lockRows(tx, "users", sql`(select id from users where email = ${email})`);
    const reset = await tx.db
      .deleteFrom("passwordResets")
      .where("codeHash", "=", hashResetCode(tx, email, code))
      .where("expiresAt", ">", tx.clock.now())
      .returning("userId")
      .executeTakeFirst();
    if (!reset) throw invalidField("code", "That code is wrong or has expired.");

    await replacePassword(tx, reset.userId, password);
    await restoreAllowance(tx, LOGIN_TRIES, email);
    return startSignIn(tx, reset.userId);
  });
}
