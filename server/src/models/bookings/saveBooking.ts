import { needsAttention } from "@outlend/shared/rules/bookingActions";
import { deadlinesOf } from "@outlend/shared/rules/bookingDeadlines";
import { isFinished, isOut, type BookingRole } from "@outlend/shared/rules/bookingStates";
import { settle } from "@outlend/shared/rules/settlement";
import type { Context } from "../../context";
import { enqueueFor, rowJob } from "../../jobs/rowJob";
import { broadcast } from "../../realtime/broadcasts";
import { bookingChangedTopic } from "../../realtime/userEvents";
import type { BookingColumns, BookingRow } from "./bookingRow";
import { nextReminder } from "./nextReminder";

export const checkBookingJob = rowJob("check_booking");

export const URGENCY = { finished: 0, underWay: 1, out: 2, needsYou: 3 } as const;

function urgency(booking: BookingRow, role: BookingRole, now: Date): number {
  if (isFinished(booking.state)) return URGENCY.finished;
  if (needsAttention(booking, role, now)) return URGENCY.needsYou;
  return isOut(booking.state) ? URGENCY.out : URGENCY.underWay;
}

function nextCheckAt(booking: BookingRow): Date | null {
  const deadline = deadlinesOf(booking)[0]?.at ?? null;
  const reminder = nextReminder(booking)?.at;
  return deadline && reminder && reminder < deadline ? reminder : deadline;
}

/** Saves changes to a locked booking, sets its job and tells both parties' open apps. */
export async function saveBooking(
  tx: Context,
  before: BookingRow,
  changes: Partial<BookingColumns>,
): Promise<BookingRow> {
  const booking = { ...before, ...changes };
  const { id, state, borrowerId, listerId } = booking;
  const derived = {
    commissionMinor: settle(booking, booking).commissionMinor,
    nextCheckAt: nextCheckAt(booking),
    borrowerUrgency: urgency(booking, "borrower", tx.clock.now()),
    listerUrgency: urgency(booking, "lister", tx.clock.now()),
  };
  await tx.db
    .updateTable("bookings")
    .set({ ...changes, ...derived })
    .where("id", "=", id)
    .execute();

  if (derived.nextCheckAt) await enqueueFor(tx, checkBookingJob, id, derived.nextCheckAt);
  await broadcast(tx.db, bookingChangedTopic, { userIds: [borrowerId, listerId], id, state });
  return { ...booking, ...derived };
}
