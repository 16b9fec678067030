import { priceAsShown } from "@outlend/shared/rules/prices";

/** An amount for a sentence. The server writes all of those in Australian English. */
export function writtenAmount(amountMinor: number, { currency }: { currency: string }): string {
  return priceAsShown(amountMinor, currency, "en-AU");
}
