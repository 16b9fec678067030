import type { ClaimedEarnings, EarningsClaim } from "@outlend/shared/contracts/earnings";
import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { inTransaction } from "../../db/transaction";
import { enqueueFor } from "../../jobs/rowJob";
import { invalidField, Refusal } from "../../refusal";
import { fingerprint } from "../auth/secrets";
import { payOutListerJob } from "../payments/jobs";
import { directPartingPayouts } from "./directPartingPayouts";
import { getEarnings } from "./getEarnings";
import { saveBankAccount } from "./saveBankAccount";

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
