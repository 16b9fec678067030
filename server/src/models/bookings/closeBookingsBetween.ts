import { stateAfter } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { forEachOpenBooking } from "./forEachOpenBooking";
import { takeStep } from "./takeStep";

/** After a block. The notes don't say that there was one, as the blocked party reads them too. */
export function closeBookingsBetween(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return forEachOpenBooking(context, [blockerId, blockedId], async (tx, booking) => {
    if (booking.state === "requested") {
      await takeStep(tx, booking, { step: "cancel", actor: "outlend", note: "It can't go ahead." });
    } else if (stateAfter(booking.state, "escalate", "outlend")) {
      const note = "It can't carry on as planned, so please don't meet.";
      await takeStep(tx, booking, { step: "escalate", actor: "outlend", note });
    }
  });
}
