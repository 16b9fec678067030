import { claimCodeRequestSchema } from "@outlend/shared/contracts/earnings";
import { HOUR_MS } from "@outlend/shared/rules/dates";
import { sql } from "kysely";
import type { Context } from "../../context";
import { enqueue } from "../../jobs/queue";
import { spendAllowance, type Allowance } from "../auth/allowances";
import { fingerprint, keyedHash, newSecret } from "../auth/secrets";
import { sendMailJob } from "../notifications/jobs";
import { writtenAmount } from "../payments/writtenAmount";
import { earningsByBooking } from "./earningsByBooking";
import { getEarnings } from "./getEarnings";

const CODE_EMAILS: Allowance = {
  name: "claim-code-email",
  limit: 5,
  windowMs: HOUR_MS,
  message: "That's a lot of codes. Use any of them, or try again in an hour.",
};

export const resendClaimCodeJob = {
  name: "resend_claim_code",
  payload: claimCodeRequestSchema,
  maxAttempts: 5,
};

function hashEmail({ settings }: Context, email: string): string {
  return keyedHash(settings, "earnings-claim", email);
}

/** Money that is owed never holds up a deletion, and isn't lost to it: a code claims it later. */
export async function issueClaimCode(
  context: Context,
  userId: string,
  email: string,
): Promise<void> {
  const { pendingMinor, currency, payoutAccount } = await getEarnings(context, userId);
  if (pendingMinor === 0) return;

  const code = newSecret();
  await context.db
    .insertInto("earningsClaims")
    .values({ userId, codeHash: fingerprint(code), emailHash: hashEmail(context, email) })
    .execute();

  const whenToClaim = payoutAccount
    ? `It goes to the account ending ${payoutAccount.last4}. If it hasn't arrived in a week`
    : "Whenever you're ready for it";
  await enqueue(context, sendMailJob, {
    to: email,
    subject: "Outlend still owes you money",
    text: `Your account is deleted, but ${writtenAmount(pendingMinor, { currency })} of earnings is still yours. ${whenToClaim}, open Outlend, choose Sign in and then Claim earnings, and paste this code:\n\n${code}\n\nKeep it to yourself: whoever has it can claim the money.`,
  });
}

/** The job looks the email up, so neither this answer nor its timing shows who is owed money. */
export async function requestClaimCode(context: Context, email: string): Promise<void> {
  await spendAllowance(context, CODE_EMAILS, email);
  await enqueue(context, resendClaimCodeJob, { email });
}

/** Anyone may have asked, so earlier codes go on working. */
export async function resendClaimCode(
  context: Context,
  { email }: { email: string },
): Promise<void> {
  const accounts = await context.db
    .selectFrom("earningsClaims")
    .select("userId")
    .distinct()
    .where("emailHash", "=", hashEmail(context, email))
    .execute();
  for (const { userId } of accounts) await issueClaimCode(context, userId, email);
}

/** Erases the last trace of a deleted account's email, once that account is owed nothing. */
export async function forgetPaidClaimants({ db }: Context): Promise<void> {
  const earnings = earningsByBooking(sql`earnings_claims.user_id`);
  await db
    .updateTable("earningsClaims")
    .set({ emailHash: null })
    .where("emailHash", "is not", null)
    .where(sql<boolean>`not exists (select from ${earnings} as earnings where status <> 'paid')`)
    .execute();
}
