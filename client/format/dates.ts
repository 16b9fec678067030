import { DAY_MS, HOUR_MS, MINUTE_MS, type DateRange } from "@outlend/shared/rules/dates";
import { phoneLocale } from "./locale";

/** Formats a `YYYY-MM-DD` day. It is read and written in UTC, so no time zone can move it. */
export function formatDayAs(date: string, parts: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString(phoneLocale(), { ...parts, timeZone: "UTC" });
}

/** "Fri 11 June" */
export function formatDay(date: string): string {
  const weekday = formatDayAs(date, { weekday: "short" });
  return `${weekday} ${formatDayAs(date, { day: "numeric", month: "short" })}`;
}

/** "Fri 11 – Sun 13 June" */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDay(startDate);
  const sameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const start = sameMonth
    ? `${formatDayAs(startDate, { weekday: "short" })} ${formatDayAs(startDate, { day: "numeric" })}`
    : formatDay(startDate);
  return `${start} – ${formatDay(endDate)}`;
}

/** "4:05 pm", on the phone's own clock. */
export function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(phoneLocale(), {
    hour: "numeric",
    minute: "2-digit",
  });
}

function formatDayOf(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(phoneLocale(), { day: "numeric", month: "short" });
}

/** "11 June, 4:05 pm" */
export function formatMoment(timestamp: string): string {
  return `${formatDayOf(timestamp)}, ${formatTime(timestamp)}`;
}

/** "Just now", "5 min ago", "3 h ago", and then "11 June". */
export function formatAgo(timestamp: string): string {
  const elapsed = Date.now() - Date.parse(timestamp);
  if (elapsed < MINUTE_MS) return "Just now";
  if (elapsed < HOUR_MS) return `${Math.floor(elapsed / MINUTE_MS)} min ago`;
  if (elapsed < DAY_MS) return `${Math.floor(elapsed / HOUR_MS)} h ago`;
  return formatDayOf(timestamp);
}
