import {
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  resetRequestSchema,
} from "@outlend/shared/contracts/passwords";
import { HOUR_MS, later, MINUTE_MS } from "@outlend/shared/rules/dates";
import { randomInt } from "node:crypto";
import type { Context } from "../../context";
import { enqueue } from "../../jobs/queue";
import { spendAllowance, type Allowance } from "./allowances";
import { keyedHash } from "./secrets";

const RESET_EMAILS: Allowance = {
  name: "reset-email",
  limit: 5,
  windowMs: HOUR_MS,
  message: "That's a lot of codes. Use the newest one, or try again in an hour.",
};

export const sendResetCodeJob = {
  name: "send_reset_code",
  payload: resetRequestSchema,
  maxAttempts: 5,
};

export function hashResetCode({ settings }: Context, email: string, code: string): string {
  return keyedHash(settings, "reset", email, code);
}

/** The job looks the account up, so neither this answer nor its timing shows who has one. */
export async function requestReset(context: Context, email: string): Promise<void> {
  await spendAllowance(context, RESET_EMAILS, email);
  await enqueue(context, sendResetCodeJob, { email }, { key: `reset:${email}` });
}

export async function sendResetCode(context: Context, { email }: { email: string }): Promise<void> {
  const user = await context.db
    .selectFrom("users")
    .select(["id", "passwordHash"])
    .where("email", "=", email)
    .executeTakeFirst();
  if (!user) return;

  // An account made through an issuer is never opened on its email alone.
  const advice = user.passwordHash
    ? `Your code is ${await issueCode(context, user.id, email)}. It works once, for ${RESET_CODE_MINUTES} minutes. Don't share it: nobody from Outlend will ever ask for it.`
    : "Your account has no password. Open Outlend and use the “Continue with” button that you signed up with.";
  await context.mail.send({
    to: email,
    subject: "Getting back into Outlend",
    text: `${advice}\n\nIf you didn't ask for this, you can ignore it.`,
  });
}

/** A new code replaces any before it. */
async function issueCode(context: Context, userId: string, email: string): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, "0");
  const reset = {
    codeHash: hashResetCode(context, email, code),
    expiresAt: later(context.clock.now(), RESET_CODE_MINUTES * MINUTE_MS),
  };
  await context.db
    .insertInto("passwordResets")
    .values({ userId, ...reset })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(reset))
    .execute();
  return code;
}
