import type { BookingSummary } from "@outlend/shared/contracts/bookingViews";
import type { DeadlineKind } from "@outlend/shared/rules/bookingDeadlines";
import { DAY_MS, DUE_HOUR, HOUR_MS, MINUTE_MS } from "@outlend/shared/rules/dates";
import { formatCount } from "./counts";
import { formatDayAs } from "./dates";
import { phoneLocale } from "./locale";
import { formatAmount } from "./money";

/** "Due back Sunday, 8 pm", by the clock at the outfit's campus. */
export function formatDue(endDate: string, { late = false } = {}): string {
  const hour = new Date(DUE_HOUR * HOUR_MS).toLocaleTimeString(phoneLocale(), {
    hour: "numeric",
    timeZone: "UTC",
  });
  const weekday = formatDayAs(endDate, { weekday: "long" });
  return `${late ? "Was due" : "Due back"} ${weekday}, ${hour.replace(" ", "\u00a0")}`;
}

/** "3 days × $18.00" */
export function formatRate(days: number, pricePerDayMinor: number, currency: string): string {
  return `${formatCount(days, "day")} × ${formatAmount(pricePerDayMinor, currency)}`;
}

/** Rounds down, so that nobody is promised more time than they have. */
function formatSpan(ms: number): string {
  if (ms >= 2 * DAY_MS) return formatCount(Math.floor(ms / DAY_MS), "day");
  if (ms >= HOUR_MS) return formatCount(Math.floor(ms / HOUR_MS), "hour");
  return `${Math.max(1, Math.floor(ms / MINUTE_MS))} min`;
}

const TIME_LEFT: Record<Exclude<DeadlineKind, "return_late">, (span: string) => string> = {
  answer: (span) => `${span} left for an answer`,
  handover: (span) => `${span} left for the handover`,
  report_missed_handover: (span) => `${span} left to say what happened`,
  return: (span) => `Due back in ${span}`,
  confirm_return: (span) => `${span} left to confirm the return`,
  report_after_return: (span) => `${span} left to report an issue`,
};

/** "5 hours left for an answer", or null when no clock is running. */
export function formatTimeLeft(booking: BookingSummary, now: Date): string | null {
  const { deadline, startsAt, dueAt } = booking;
  const until = (timestamp: string): number => Date.parse(timestamp) - now.getTime();

  if (!deadline) return null;
  if (deadline.kind === "return_late") return `${formatSpan(-until(dueAt))} overdue`;
  if (deadline.kind === "handover" && until(startsAt) > 0) {
    return `Starts in ${formatSpan(until(startsAt))}`;
  }
  if (until(deadline.at) <= 0) return "Time's up";
  return TIME_LEFT[deadline.kind](formatSpan(until(deadline.at)));
}
