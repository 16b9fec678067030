import type { BookingEvent } from "@outlend/shared/contracts/bookingViews";
import type { BookingRole } from "@outlend/shared/rules/bookingStates";
import { writtenAmount } from "../payments/writtenAmount";
import type { BookingRow } from "./bookingRow";

function describeRental(booking: BookingRow): string {
  const { rentalMinor, refundMinor } = booking;
  if (refundMinor === 0) return "";
  if (refundMinor === rentalMinor) return "The rental is refunded in full.";
  return `${writtenAmount(refundMinor, booking)} of the rental is refunded.`;
}

function describeDeposit(booking: BookingRow): string {
  const { depositMinor, awardMinor } = booking;
  if (depositMinor === 0) return "";
  if (awardMinor === 0) return "The deposit is released.";
  if (awardMinor === depositMinor) return "The deposit goes to the lister.";
  return `${writtenAmount(awardMinor, booking)} of the deposit goes to the lister.`;
}

/** What became of a finished booking's money. */
export function describeMoney(booking: BookingRow): string {
  if (!booking.acceptedAt && booking.refundMinor === 0) return "Nothing was charged.";
  return `${describeRental(booking)} ${describeDeposit(booking)}`.trim();
}

/** How a booking finished, and why, from its last step. */
export function describeEnding({ step, actor, note }: BookingEvent, reader: BookingRole): string {
  if (actor === "moderator") return `A moderator has ruled: “${note}”`;
  if (step === "expire") return "This request wasn't accepted in time.";
  if (step === "decline") return `This request was declined. ${note}`.trim();
  if (step === "complete") return "All done.";
  if (actor === "outlend") return `This booking was cancelled. ${note}`;
  return `${actor === reader ? "You" : `The ${actor}`} cancelled this booking.`;
}
