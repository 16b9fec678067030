import { DAY_MS, HOUR_MS, MINUTE_MS } from "@outlend/shared/rules/dates";
import { priceAsShown } from "@outlend/shared/rules/prices";

const LOCALE = "en-AU";

export function formatMoney(amountMinor: number, currency: string): string {
  return priceAsShown(amountMinor, currency, LOCALE);
}

export function formatCount(count: number): string {
  return count.toLocaleString(LOCALE);
}

/** A calendar day: "14 Mar". */
export function formatDay(date: string): string {
  return new Date(date).toLocaleDateString(LOCALE, {
    day: "numeric",
    month: "short",
    timeZone: "UTC",
  });
}

/** A calendar day: "14 March 2005". */
export function formatDate(date: string): string {
  return new Date(date).toLocaleDateString(LOCALE, { dateStyle: "long", timeZone: "UTC" });
}

/** In the moderator's own time zone: "14 Mar 2035, 4:05 pm". */
export function formatMoment(moment: string): string {
  return new Date(moment).toLocaleString(LOCALE, { dateStyle: "medium", timeStyle: "short" });
}

/** "3 hours ago". */
export function formatAgo(moment: string): string {
  const ms = Date.now() - Date.parse(moment);
  const words = new Intl.RelativeTimeFormat(LOCALE);
  if (ms >= DAY_MS) return words.format(-Math.floor(ms / DAY_MS), "day");
  if (ms >= HOUR_MS) return words.format(-Math.floor(ms / HOUR_MS), "hour");
  if (ms >= MINUTE_MS) return words.format(-Math.floor(ms / MINUTE_MS), "minute");
  return "just now";
}
