import { obstacleTo } from "@outlend/shared/rules/bookingActions";
import {
  BOOKING_STATES,
  stateAfter,
  type BookingAction,
  type BookingRole,
} from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { otherRole, roleIn, withLockedBooking, type BookingRow } from "./bookingRow";
import { wrongState } from "./takeStep";

export const requestExpired = (): Refusal => new Refusal("expired", "This request has expired.");

/**
 * Runs `work` on the locked booking if this user may take this action now. A repeat of the action
 * just taken, as from a double tap, succeeds and does nothing.
 */
export function actOnBooking<Result>(
  context: Context,
  { userId, id, action }: { userId: string; id: string; action: BookingAction },
  work: (tx: Context, booking: BookingRow, role: BookingRole) => Promise<Result>,
): Promise<Result | undefined> {
  return withLockedBooking(context, id, async (tx, booking) => {
    const role = roleIn(booking, userId);
    if (!BOOKING_STATES.some((state) => stateAfter(state, action, role))) {
      throw new Refusal("forbidden", `Only the ${otherRole(role)} can do that.`);
    }

    const inTable = stateAfter(booking.state, action, role) !== null;
    const obstacle = obstacleTo(action, booking);
    if (inTable && !obstacle) return work(tx, booking, role);
    if (inTable && action === "accept" && booking.capturing) return undefined;

    const last = await tx.db
      .selectFrom("bookingEvents")
      .select(["step", "actor"])
      .where("bookingId", "=", id)
      .orderBy("id", "desc")
      .limit(1)
      .executeTakeFirst();
    if (last?.step === action && last.actor === role) return undefined;
    if (last?.step === "expire") throw requestExpired();
    throw inTable && obstacle ? new Refusal("conflict", obstacle) : wrongState(booking.state);
  });
}
