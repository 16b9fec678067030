import {
  DAYS_LATE_BEFORE_DISPUTE,
  deadlinesOf,
  type FinalDeadlineKind,
} from "@outlend/shared/rules/bookingDeadlines";
import { cancellationRefund } from "@outlend/shared/rules/settlement";
import type { Context } from "../../context";
import { enqueueFor } from "../../jobs/rowJob";
import { withLockedBooking, type BookingRow } from "./bookingRow";
import { nextReminder } from "./nextReminder";
import { checkBookingJob } from "./saveBooking";
import { sendReminder } from "./sendReminder";
import { takeStep } from "./takeStep";

function passDeadline(
  tx: Context,
  booking: BookingRow,
  kind: FinalDeadlineKind,
): Promise<BookingRow> {
  const actor = "outlend";
  switch (kind) {
    case "answer":
      return takeStep(tx, booking, { step: "expire", actor });
    case "report_missed_handover": {
      const note = "It wasn't handed over, and nobody reported why.";
      const refundMinor = cancellationRefund(booking, "borrower", tx.clock.now());
      return takeStep(tx, booking, { step: "cancel", actor, note }, { refundMinor });
    }
    case "return":
      return takeStep(tx, booking, { step: "markLate", actor });
    case "return_late": {
      const note = `It is ${DAYS_LATE_BEFORE_DISPUTE} days overdue.`;
      return takeStep(tx, booking, { step: "escalate", actor, note });
    }
    case "confirm_return":
      return takeStep(tx, booking, {
        step: "escalate",
        actor,
        note: "The return wasn't confirmed.",
      });
    case "report_after_return":
      return takeStep(tx, booking, { step: "complete", actor });
  }
}

/** Deadlines come before reminders, so that after downtime no stale reminder goes out. */
async function catchUp(tx: Context, booking: BookingRow): Promise<void> {
  const now = tx.clock.now();
  const [deadline] = deadlinesOf(booking);
  if (deadline && deadline.at <= now) {
    return catchUp(tx, await passDeadline(tx, booking, deadline.kind));
  }
  const reminder = nextReminder(booking);
  if (reminder && reminder.at <= now) return catchUp(tx, await sendReminder(tx, booking, reminder));
}

/** Does whatever the clock says is due for a booking. With nothing due, it does nothing. */
export function checkBooking(context: Context, id: string): Promise<void> {
  return withLockedBooking(context, id, catchUp);
}

/** Each booking has a job set for its next moment. This finds any whose job was lost or is stuck. */
export async function checkDueBookings(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom("bookings")
    .select("id")
    .where("nextCheckAt", "<=", context.clock.now())
    .execute();
  for (const { id } of due) await enqueueFor(context, checkBookingJob, id);
}
