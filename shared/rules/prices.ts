/** A currency sign or code, such as $, A$ or AUD. */
const CURRENCY = /^(?:[a-z]{0,3}\p{Sc}|[a-z]{3})\s*|\s*(?:\p{Sc}|[a-z]{3})$/giu;
/** Whole units, plain or in thousands, and then up to two decimals after a point or a comma. */
const AMOUNT = /^(\d{0,9}|[1-9]\d{0,2}(?:[, ]\d{3}){1,2})(?:[.,](\d{0,2}))?$/;

/** Reads a price as people type it ("7.5", "$7.50", "7,50") in minor units, or gives null. */
export function parsePrice(text: string): number | null {
  const [, units = "", decimals = ""] = text.trim().replace(CURRENCY, "").match(AMOUNT) ?? [];
  if (units === "" && decimals === "") return null;
  return Number(units.replace(/\D/g, "")) * 100 + Number(decimals.padEnd(2, "0"));
}

/** What `parsePrice` reads back, for a field that starts filled in: "12" or "7.50". */
export function priceAsTyped(amountMinor: number): string {
  return (amountMinor / 100).toFixed(amountMinor % 100 === 0 ? 0 : 2);
}

/** "$54.00", as it is written in this locale. */
export function priceAsShown(
  amountMinor: number,
  currency: string,
  locale: string,
  decimals = 2,
): string {
  return (amountMinor / 100).toLocaleString(locale, {
    style: "currency",
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}
