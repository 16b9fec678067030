import type { PaymentGateway } from "../../src/services/payments/paymentGateway";

export class FakeGateway implements PaymentGateway {
  readonly holdDays = 7;
}
