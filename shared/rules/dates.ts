import { DateTime } from "luxon";

/** Calendar days are `YYYY-MM-DD` strings in the time zone of the item's campus. Both ends count. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export const MAX_RENTAL_DAYS = 14;
export const MAX_DAYS_AHEAD = 180;
/** Outfits are due back in the evening, so that nobody is sent to meet at midnight. */
export const DUE_HOUR = 20;
export const DUE_TIME = `${DUE_HOUR % 12 || 12} ${DUE_HOUR < 12 ? "am" : "pm"}`;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function later(moment: Date, ms: number): Date {
  return new Date(moment.getTime() + ms);
}

export function addDays(date: string, days: number): string {
  return later(new Date(date), days * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function countDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

export function listDays(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, day) => addDays(range.startDate, day));
}

export function rangesOverlap(a: DateRange, b: DateRange): boolean {
  return a.startDate <= b.endDate && b.startDate <= a.endDate;
}

export function dateAt(moment: Date, timeZone: string): string {
  return DateTime.fromJSDate(moment, { zone: timeZone }).toFormat("yyyy-MM-dd", { locale: "en" });
}

export function rentalStartsAt(startDate: string, timeZone: string): Date {
  return DateTime.fromISO(startDate, { zone: timeZone }).toJSDate();
}

export function rentalDueAt(endDate: string, timeZone: string): Date {
  return DateTime.fromISO(endDate, { zone: timeZone }).set({ hour: DUE_HOUR }).toJSDate();
}

/** Why these dates can't be rented, in words fit to show, or null if they can. */
export function rentalDatesProblem(range: DateRange, now: Date, timeZone: string): string | null {
  const today = dateAt(now, timeZone);
  if (range.endDate < range.startDate) return "The last day can't be before the first.";
  if (countDays(range) > MAX_RENTAL_DAYS) return `A rental lasts ${MAX_RENTAL_DAYS} days at most.`;
  if (range.startDate < today) return "That first day has already passed.";
  if (range.startDate > addDays(today, MAX_DAYS_AHEAD)) {
    return `You can book up to ${MAX_DAYS_AHEAD} days ahead.`;
  }
  if (rentalDueAt(range.endDate, timeZone) <= now) {
    return `Outfits are due back at ${DUE_TIME}, so it's too late for today.`;
  }
  return null;
}
