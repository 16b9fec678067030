import type { BankAccount, PayoutAccount } from "@outlend/shared/contracts/earnings";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { enqueueFor } from "../../jobs/rowJob";
import { invalidField } from "../../refusal";
import { notify } from "../notifications/notify";
import { askGateway } from "../payments/askGateway";
import { payOutListerJob } from "../payments/jobs";

export async function setPayoutAccount(
  context: Context,
  userId: string,
  account: BankAccount,
): Promise<PayoutAccount> {
  const saved = await askGateway(context, (gateway) => gateway.saveBankAccount(account));
  if (!saved.approved) {
    throw invalidField("accountNumber", "That account can't take payouts. Check the numbers.");
  }

  const last4 = account.accountNumber.slice(-4);
  await inTransaction(context, async (tx) => {
    await tx.db
      .updateTable("users")
      .set({ payoutAccountId: saved.id, payoutAccountLast4: last4 })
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
