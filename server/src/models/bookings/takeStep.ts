import { isFinished, stateAfter, type BookingState } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { windUpMoney } from "../payments/windUpMoney";
import { announceStep, type StepTaken } from "./announceStep";
import type { BookingColumns, BookingRow } from "./bookingRow";
import { freeDates } from "./reserveDates";
import { saveBooking } from "./saveBooking";

export function wrongState(state: BookingState): Refusal {
  return new Refusal(
    "conflict",
    `That can't be done while this booking is ${state.replace("_", " ")}.`,
  );
}

function onEntering(state: BookingState, booking: BookingRow, now: Date): Partial<BookingColumns> {
  if (state === booking.state) return {};
  if (isFinished(state)) return { caseOpenedAt: null, renewDepositAt: null, cardProblem: null };
  if (state === "disputed") return { caseOpenedAt: booking.caseOpenedAt ?? now };
  if (state === "returned") return { caseOpenedAt: null };
  // Going late is that day's reminder.
  return { remindedAt: state === "late" ? now : null };
}

/** The only way that a locked booking changes state: by the table, on the timeline, and announced. */
export async function takeStep(
  tx: Context,
  before: BookingRow,
  taken: StepTaken,
  changes: Partial<BookingColumns> = {},
): Promise<BookingRow> {
  const state = stateAfter(before.state, taken.step, taken.actor);
  if (!state) throw wrongState(before.state);

  const entering = onEntering(state, before, tx.clock.now());
  const booking = await saveBooking(tx, before, { ...entering, ...changes, state });
  await recordStep(tx, booking, taken);
  if (isFinished(state)) {
    await freeDates(tx, booking);
    await windUpMoney(tx, booking);
  }
  return booking;
}

export async function recordStep(
  tx: Context,
  booking: BookingRow,
  taken: StepTaken,
): Promise<void> {
  await tx.db
    .insertInto("bookingEvents")
    .values({ ...taken, bookingId: booking.id, state: booking.state, createdAt: tx.clock.now() })
    .execute();
  await announceStep(tx, booking, taken);
}
