export interface PaymentGateway {
  /** How long an authorisation lasts before the card issuer lets it lapse. */
  readonly holdDays: number;
}
