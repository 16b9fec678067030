import { priceAsShown } from "@outlend/shared/rules/prices";
import { phoneLocale } from "./locale";

/** For sums and statements: "$54.00". */
export function formatAmount(amountMinor: number, currency: string): string {
  return priceAsShown(amountMinor, currency, phoneLocale());
}

/** For price tags: "$12", or "$7.50". */
export function formatPrice(amountMinor: number, currency: string): string {
  return priceAsShown(amountMinor, currency, phoneLocale(), amountMinor % 100 === 0 ? 0 : 2);
}

/** "$", for the start of a price field. */
export function currencySign(currency: string): string {
  return priceAsShown(0, currency, phoneLocale(), 0).replace(/[\p{N}\s]/gu, "");
}
