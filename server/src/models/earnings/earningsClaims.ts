import type { ClaimedEarnings, EarningsClaim } from "@outlend/shared/contracts/earnings";
import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { inTransaction } from "../../db/transaction";
import { enqueue } from "../../jobs/queue";
import { enqueueFor } from "../../jobs/rowJob";
import { invalidField, Refusal } from "../../refusal";
import { fingerprint, newSecret } from "../auth/secrets";
import { sendMailJob } from "../notifications/jobs";
import { payOutListerJob } from "../payments/jobs";
import { writtenAmount } from "../payments/writtenAmount";
import { directPartingPayouts } from "./directPartingPayouts";
import { getEarnings } from "./getEarnings";
import { saveBankAccount } from "./saveBankAccount";

/** Money that is owed never holds up a deletion, and isn't lost to it: a code claims it later. */
export async function issueEarningsClaim(
  tx: Context,
  userId: string,
  email: string,
): Promise<void> {
  const { pendingMinor, currency, payoutAccount } = await getEarnings(tx, userId);
  if (pendingMinor === 0) return;

  const code = newSecret();
  await tx.db
    .insertInto("earningsClaims")
    .values({ userId, codeHash: fingerprint(code) })
    .execute();

  const whenToClaim = payoutAccount
    ? `It goes to the account ending ${payoutAccount.last4}. If it hasn't arrived in a week`
    : "Whenever you're ready for it";
  await enqueue(tx, sendMailJob, {
    to: email,
    subject: "Outlend still owes you money",
    text: `Your account is deleted, but ${writtenAmount(pendingMinor, { currency })} of earnings is still yours. ${whenToClaim}, open Outlend, choose Sign in and then Claim earnings, and paste this code:\n\n${code}\n\nKeep it to yourself: whoever has it can claim the money.`,
  });
}

/** A code works until everything is paid, so that a payout that a bank refuses can be tried again. */
export async function claimEarnings(
  context: Context,
  { code, ...account }: EarningsClaim,
): Promise<ClaimedEarnings> {
  const { userId } = await context.db
    .selectFrom("earningsClaims")
    .select("userId")
    .where("codeHash", "=", fingerprint(code))
    .executeTakeFirstOrThrow(() => invalidField("code", "That isn't the code from the email."));

  const { pendingMinor, currency } = await getEarnings(context, userId);
  if (pendingMinor === 0) {
    throw new Refusal("conflict", "There's nothing left to pay on that code.");
  }

  const payoutAccountId = await saveBankAccount(context, account);
  await inTransaction(context, async (tx) => {
    await lockRows(tx, "users", [userId]);
    await directPartingPayouts(tx, userId, payoutAccountId);
    await enqueueFor(tx, payOutListerJob, userId);
  });
  return { pendingMinor, currency };
}
