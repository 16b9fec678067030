import type { Card } from "@outlend/shared/contracts/cards";
import type { BankAccount } from "@outlend/shared/contracts/earnings";

/** A definite yes, with the gateway's id for what it made, or a definite no. */
export type GatewayAnswer = { approved: true; id: string } | { approved: false };

export interface MoneyRequest {
  /** A key that the gateway has seen gets its first answer again, and moves nothing. */
  key: string;
  amountMinor: number;
  currency: string;
}

/**
 * What a payment adapter does. A call that can't tell whether it worked throws, and is made again
 * later with the same key. docs/payments.md shows how to test one.
 */
export interface PaymentGateway {
  /** How long an authorisation lasts before the card issuer lets it lapse. At least 2. */
  readonly holdDays: number;
  /** Swaps a card for a token. No other call sees the number. */
  saveCard(card: Card): Promise<GatewayAnswer>;
  saveBankAccount(account: BankAccount): Promise<GatewayAnswer>;
  authorise(request: MoneyRequest & { cardToken: string }): Promise<GatewayAnswer>;
  /** Places a new hold without the cardholder, even if the old one lapsed. It leaves that one be. */
  renew(request: MoneyRequest & { cardToken: string; holdId: string }): Promise<GatewayAnswer>;
  /** Takes all or part of a live hold, once, and lets the rest go. */
  capture(request: MoneyRequest & { holdId: string }): Promise<GatewayAnswer>;
  /** Lets a hold go. Does nothing to one that is captured, voided or lapsed. */
  void(request: { key: string; holdId: string }): Promise<void>;
  /** Gives back all or part of what was captured from a hold. */
  refund(request: MoneyRequest & { holdId: string }): Promise<GatewayAnswer>;
  payOut(request: MoneyRequest & { accountId: string }): Promise<GatewayAnswer>;
  /** Called when the server stops. */
  close?(): Promise<void>;
}

export const GATEWAY_OPERATIONS = [
  "saveCard",
  "saveBankAccount",
  "authorise",
  "renew",
  "capture",
  "void",
  "refund",
  "payOut",
] as const satisfies (keyof PaymentGateway)[];
export type GatewayOperation = (typeof GATEWAY_OPERATIONS)[number];
