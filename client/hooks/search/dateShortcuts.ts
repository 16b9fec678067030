import { addDays, type DateRange } from "@outlend/shared/rules/dates";

/** Days are counted from this week's Monday. A weekend includes its Friday night. */
const SHORTCUTS = [
  { name: "This Friday", first: 4, last: 4 },
  { name: "This Saturday", first: 5, last: 5 },
  { name: "This weekend", first: 4, last: 6 },
  { name: "Next Friday", first: 11, last: 11 },
  { name: "Next Saturday", first: 12, last: 12 },
  { name: "Next weekend", first: 11, last: 13 },
];

/** The part of a range that is still to come, if any is. */
export function stillAhead({ startDate, endDate }: DateRange, today: string): DateRange | null {
  if (endDate < today) return null;
  return { startDate: startDate < today ? today : startDate, endDate };
}

export function dateShortcuts(today: string): { name: string; dates: DateRange }[] {
  const daysSinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  const monday = addDays(today, -daysSinceMonday);
  return SHORTCUTS.flatMap(({ name, first, last }) => {
    const whole = { startDate: addDays(monday, first), endDate: addDays(monday, last) };
    const dates = stillAhead(whole, today);
    return dates ? [{ name, dates }] : [];
  });
}
