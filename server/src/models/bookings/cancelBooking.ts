import type { BookingRole } from "@outlend/shared/rules/bookingStates";
import { cancellationRefund } from "@outlend/shared/rules/settlement";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { actOnBooking } from "./actOnBooking";
import type { BookingRow } from "./bookingRow";
import { takeStep } from "./takeStep";

/** Null when there is no charge to refund. */
export function refundIfCancelled(
  booking: BookingRow,
  role: BookingRole,
  now: Date,
): number | null {
  return booking.state === "accepted" ? cancellationRefund(booking, role, now) : null;
}

/** With the refund that the app showed, it is refused if cancelling has since become dearer. */
export async function cancelBooking(
  context: Context,
  userId: string,
  id: string,
  shownRefundMinor?: number | null,
): Promise<void> {
  await actOnBooking(context, { userId, id, action: "cancel" }, (tx, booking, actor) => {
    const refundMinor = refundIfCancelled(booking, actor, tx.clock.now());
    const promisedMinor = shownRefundMinor === null ? booking.rentalMinor : (shownRefundMinor ?? 0);
    if (refundMinor !== null && refundMinor < promisedMinor) {
      throw new Refusal("price_changed", "The refund has changed. Check it before you cancel.");
    }
    return takeStep(tx, booking, { step: "cancel", actor }, { refundMinor: refundMinor ?? 0 });
  });
}
