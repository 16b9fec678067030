import { DAY_MS, later } from "@outlend/shared/rules/dates";
import type { BookingRow } from "./bookingRow";

export interface Reminder {
  kind: "starting" | "missedHandover" | "dueTomorrow" | "stillLate";
  at: Date;
}

/** The first reminder of the booking's present state that hasn't been sent. */
export function nextReminder(booking: BookingRow): Reminder | null {
  const { state, startsAt, dueAt, handedOverAt, remindedAt } = booking;
  const dayBeforeDue = later(dueAt, -DAY_MS);

  if (state === "accepted") {
    if (!remindedAt) return { kind: "starting", at: startsAt };
    if (remindedAt < dueAt) return { kind: "missedHandover", at: dueAt };
  }
  if (state === "handed_over" && !remindedAt && handedOverAt && handedOverAt < dayBeforeDue) {
    return { kind: "dueTomorrow", at: dayBeforeDue };
  }
  if (state === "late") {
    const daysReminded = Math.floor(((remindedAt ?? dueAt).getTime() - dueAt.getTime()) / DAY_MS);
    return { kind: "stillLate", at: later(dueAt, (daysReminded + 1) * DAY_MS) };
  }
  return null;
}
