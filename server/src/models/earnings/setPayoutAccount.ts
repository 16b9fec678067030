import type { BankAccount, PayoutAccount } from "@outlend/shared/contracts/earnings";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { enqueueFor } from "../../jobs/rowJob";
import { notify } from "../notifications/notify";
import { payOutListerJob } from "../payments/jobs";
import { saveBankAccount } from "./saveBankAccount";

export async function setPayoutAccount(
  context: Context,
  userId: string,
  account: BankAccount,
): Promise<PayoutAccount> {
  const payoutAccountId = await saveBankAccount(context, account);
  const last4 = account.accountNumber.slice(-4);
  await inTransaction(context, async (tx) => {
    await tx.db
      .updateTable("users")
      .set({ payoutAccountId, payoutAccountLast4: last4 })
      .where("id", "=", userId)
      .execute();
    await enqueueFor(tx, payOutListerJob, userId);
    await notify(tx, userId, {
      topic: "account",
      title: "Your payout account was changed",
      body: `Earnings now go to the account ending ${last4}. If that wasn't you, change your password.`,
      link: "/payout-account",
      alsoByEmail: true,
    });
  });
  return { last4 };
}
