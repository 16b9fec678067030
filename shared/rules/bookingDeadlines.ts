import { isOut, type BookingState } from "./bookingStates";
import { DAY_MS, HOUR_MS, later } from "./dates";

export const HOURS_TO_ANSWER = 24;
/** To report after a missed handover or a return, and to confirm a borrower's "Returned". */
export const HOURS_TO_SPEAK_UP = 48;
export const DAYS_LATE_BEFORE_DISPUTE = 7;
export const DAYS_REVIEW_STAYS_HIDDEN = 7;

/** What somebody has to do in time. */
export const DEADLINE_KINDS = [
  "answer",
  "handover",
  "report_missed_handover",
  "return",
  "return_late",
  "confirm_return",
  "report_after_return",
] as const;
export type DeadlineKind = (typeof DEADLINE_KINDS)[number];

/** Passing one of these changes the state. A missed handover only prompts a question. */
export type FinalDeadlineKind = Exclude<DeadlineKind, "handover">;

export interface Deadline<Kind = DeadlineKind> {
  kind: Kind;
  at: Date;
}

export interface BookingTimes {
  state: BookingState;
  createdAt: Date;
  startsAt: Date;
  dueAt: Date;
  returnClaimedAt: Date | null;
  returnedAt: Date | null;
}

const endOfSpeakingUp = (from: Date): Date => later(from, HOURS_TO_SPEAK_UP * HOUR_MS);

export function requestExpiresAt({ createdAt, dueAt }: BookingTimes): Date {
  const dayLater = later(createdAt, HOURS_TO_ANSWER * HOUR_MS);
  return dueAt < dayLater ? dueAt : dayLater;
}

/** Every moment at which the booking moves on by itself, soonest first. */
export function deadlinesOf(booking: BookingTimes): Deadline<FinalDeadlineKind>[] {
  const { state, dueAt, returnClaimedAt, returnedAt } = booking;
  const deadlines: Deadline<FinalDeadlineKind>[] = [];
  const add = (kind: FinalDeadlineKind, at: Date): number => deadlines.push({ kind, at });

  if (state === "requested") add("answer", requestExpiresAt(booking));
  if (state === "accepted") add("report_missed_handover", endOfSpeakingUp(dueAt));
  if (state === "handed_over") add("return", dueAt);
  if (state === "late") add("return_late", later(dueAt, DAYS_LATE_BEFORE_DISPUTE * DAY_MS));
  if (isOut(state) && returnClaimedAt) {
    add("confirm_return", endOfSpeakingUp(returnClaimedAt));
  }
  if (state === "returned" && returnedAt) add("report_after_return", endOfSpeakingUp(returnedAt));

  return deadlines.sort((a, b) => a.at.getTime() - b.at.getTime());
}

/** The deadline to count down to on screen. */
export function shownDeadline(booking: BookingTimes, now: Date): Deadline | null {
  if (booking.state === "accepted" && now < booking.dueAt) {
    return { kind: "handover", at: booking.dueAt };
  }
  const deadlines = deadlinesOf(booking);
  return deadlines.find(({ kind }) => kind === "confirm_return") ?? deadlines[0] ?? null;
}
