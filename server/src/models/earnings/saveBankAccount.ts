import type { BankAccount } from "@outlend/shared/contracts/earnings";
import type { Context } from "../../context";
import { invalidField } from "../../refusal";
import { askGateway } from "../payments/askGateway";

/** Hands a bank account to the gateway, and gives the gateway's id for it. */
export async function saveBankAccount(context: Context, account: BankAccount): Promise<string> {
  const saved = await askGateway(context, (gateway) => gateway.saveBankAccount(account));
  if (saved.approved) return saved.id;
  throw invalidField("accountNumber", "That account can't take payouts. Check the numbers.");
}
