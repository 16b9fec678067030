import { isOut } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { otherRole, roleIn } from "./bookingRow";
import { forEachOpenBooking } from "./forEachOpenBooking";
import { saveBooking } from "./saveBooking";
import { takeStep } from "./takeStep";
import { tell } from "./tell";

/** Cancels what hasn't been handed over, with a full refund, and opens a case for what is out. */
export function closeBookingsOfSuspended(context: Context, userId: string): Promise<void> {
  return forEachOpenBooking(context, [userId], async (tx, booking) => {
    const { state } = booking;
    const role = roleIn(booking, userId);
    const note = `The ${role}'s account is no longer active.`;

    if (state === "requested" || state === "accepted") {
      const refundMinor = state === "accepted" ? booking.rentalMinor : 0;
      await takeStep(tx, booking, { step: "cancel", actor: "outlend", note }, { refundMinor });
    } else if (isOut(state)) {
      await saveBooking(tx, booking, { caseOpenedAt: booking.caseOpenedAt ?? tx.clock.now() });
      await tell(tx, booking, [otherRole(role)], {
        title: "A moderator will help with the return",
        body: `${note} A moderator will see that ${booking.itemTitle} gets back.`,
        alsoByEmail: true,
      });
    }
  });
}
