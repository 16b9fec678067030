import { hasExpired } from "@outlend/shared/rules/bookingActions";
import { later } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { leaveForLater } from "../payments/askGateway";
import { orderTransfer, pendingTransfers } from "../payments/orderTransfer";
import { performTransfer } from "../payments/performTransfer";
import { actOnBooking, requestExpired } from "./actOnBooking";
import { findBooking, partiesCanDeal, type BookingRow } from "./bookingRow";
import { reserveDates } from "./reserveDates";
import { saveBooking } from "./saveBooking";
import { wrongState } from "./takeStep";

/**
 * The dates and the order to charge commit first, so that of many overlapping accepts only one
 * reaches the gateway. The booking becomes accepted when the gateway's yes is recorded.
 */
export async function acceptBooking(context: Context, userId: string, id: string): Promise<void> {
  await actOnBooking(context, { userId, id, action: "accept" }, reserveAndOrderCapture);
  for (const transfer of await pendingTransfers(context, id)) {
    await performTransfer(context, transfer.id).catch(leaveForLater);
  }

  const booking = await findBooking(context, id);
  if (!booking.acceptedAt) throw whyNotAccepted(booking);
}

async function reserveAndOrderCapture(tx: Context, booking: BookingRow): Promise<void> {
  const now = tx.clock.now();
  if (hasExpired(booking, now)) throw requestExpired();
  if (!partiesCanDeal(booking)) throw new Refusal("conflict", "This request can't go ahead.");

  await reserveDates(tx, booking);
  await saveBooking(tx, booking, { capturing: true });
  await orderTransfer(tx, {
    bookingId: booking.id,
    kind: "rental",
    amountMinor: booking.rentalMinor,
    holdId: booking.paymentId,
    // This request has the first go. The job is for when it gets no answer, or dies.
    tryAt: later(now, tx.settings.PAYMENT_TIMEOUT_MS),
  });
}

function whyNotAccepted({ state, capturing }: BookingRow): Refusal {
  if (state !== "requested") return wrongState(state);
  return capturing
    ? new Refusal("unavailable", "The payment is taking a while. We'll finish accepting for you.")
    : new Refusal("card_refused", "The borrower's card was refused. We've asked for another.");
}
