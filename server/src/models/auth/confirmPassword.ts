import { MINUTE_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { invalidField } from "../../refusal";
import { restoreAllowance, spendAllowance, type Allowance } from "./allowances";
import { passwordMatches } from "./passwords";

const PASSWORD_TRIES: Allowance = {
  name: "confirm-password",
  limit: 10,
  windowMs: 15 * MINUTE_MS,
  message: "Too many tries. Wait 15 minutes.",
};

/** Checks that whoever holds a signed-in phone also knows the password, given in `field`. */
export async function confirmPassword(
  context: Context,
  userId: string,
  field: string,
  password: string,
): Promise<void> {
  await spendAllowance(context, PASSWORD_TRIES, userId);
  const { passwordHash } = await context.db
    .selectFrom("users")
    .select("passwordHash")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();

  if (!(await passwordMatches(context.settings, password, passwordHash))) {
    throw invalidField(field, "That isn't your current password.");
  }
  await restoreAllowance(context, PASSWORD_TRIES, userId);
}
