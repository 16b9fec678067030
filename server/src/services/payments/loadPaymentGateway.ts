import { Refusal } from "../../refusal";
import { loadAdapter } from "../loadAdapter";
import { GATEWAY_OPERATIONS, type PaymentGateway } from "./paymentGateway";

async function notSetUp(): Promise<never> {
  throw new Refusal(
    "unavailable",
    "Payments aren't set up on this server yet. Nothing was charged.",
  );
}

const noGateway: PaymentGateway = {
  holdDays: 7,
  saveCard: notSetUp,
  saveBankAccount: notSetUp,
  authorise: notSetUp,
  renew: notSetUp,
  capture: notSetUp,
  void: notSetUp,
  refund: notSetUp,
  payOut: notSetUp,
};

/** The operator's adapter. With none, all that needs money answers 503, and the rest works. */
export async function loadPaymentGateway(moduleName: string | undefined): Promise<PaymentGateway> {
  if (!moduleName) return noGateway;
  const gateway = await loadAdapter<PaymentGateway>(
    "PAYMENT_ADAPTER",
    moduleName,
    GATEWAY_OPERATIONS,
  );
  if (!(gateway.holdDays >= 2)) {
    throw new Error(`PAYMENT_ADAPTER: ${moduleName} needs a holdDays of 2 or more.`);
  }
  return gateway;
}
