import { phoneLocale } from "./locale";

function format(amountMinor: number, currency: string, decimals: number): string {
  return (amountMinor / 100).toLocaleString(phoneLocale(), {
    style: "currency",
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

/** For sums and statements: "$54.00". */
export function formatAmount(amountMinor: number, currency: string): string {
  return format(amountMinor, currency, 2);
}

/** For price tags: "$12", or "$7.50". */
export function formatPrice(amountMinor: number, currency: string): string {
  return format(amountMinor, currency, amountMinor % 100 === 0 ? 0 : 2);
}

/** "$", for the start of a price field. */
export function currencySign(currency: string): string {
  return format(0, currency, 0).replace(/[\p{N}\s]/gu, "");
}
