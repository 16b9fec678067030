import type { Context } from "../../context";
import type { BookingRow } from "../bookings/bookingRow";
import { orderTransfer } from "./orderTransfer";
import { payOutIfDue } from "./payOut";
import { releaseHold } from "./releaseHold";

export function orderRefund(tx: Context, booking: BookingRow, tryAt?: Date): Promise<void> {
  const { id: bookingId, refundMinor: amountMinor, paymentId: holdId } = booking;
  return orderTransfer(tx, { bookingId, kind: "refund", amountMinor, holdId, tryAt });
}

/** Sets all of a finished booking's money on its way, however it finished. */
export async function windUpMoney(tx: Context, booking: BookingRow): Promise<void> {
  const { id: bookingId, awardMinor, depositHoldId: holdId } = booking;

  await releaseHold(tx, booking.paymentId);
  if (booking.refundMinor > 0) await orderRefund(tx, booking);

  if (awardMinor === 0) await releaseHold(tx, holdId);
  else await orderTransfer(tx, { bookingId, kind: "award", amountMinor: awardMinor, holdId });

  await payOutIfDue(tx, booking);
}
