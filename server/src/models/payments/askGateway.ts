import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import type { PaymentGateway } from "../../services/payments/paymentGateway";
import { withTimeLimit } from "../../timeLimit";

/** The gateway failed or ran out of time, so the call may or may not have worked. */
class NoAnswer extends Refusal {
  constructor(message = "The payment service didn't answer. It's safe to try again.") {
    super("unavailable", message);
  }
}

/** Calls the gateway, with a time limit. Never call it in a transaction, which it would hold open. */
export async function askGateway<Answer>(
  { payments, settings, logger }: Context,
  call: (gateway: PaymentGateway) => Promise<Answer>,
): Promise<Answer> {
  try {
    return await withTimeLimit(settings.PAYMENT_TIMEOUT_MS, call(payments));
  } catch (error) {
    if (error instanceof Refusal) throw new NoAnswer(error.message);
    // A vendor's error may quote the card or the bank account.
    logger.warn({ reason: String(error).replace(/\d/g, "#") }, "The gateway didn't answer");
    throw new NoAnswer();
  }
}

/** For a `catch` on work that `reconcilePayments` picks up again. */
export function leaveForLater(error: unknown): undefined {
  if (!(error instanceof NoAnswer)) throw error;
}
