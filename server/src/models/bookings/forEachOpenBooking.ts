import { BOOKING_STATES, isFinished } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { hasParty, withLockedBooking, type BookingRow } from "./bookingRow";

const OPEN_STATES = BOOKING_STATES.filter((state) => !isFinished(state));

/** Locks and visits each unfinished booking to which all of these users are party. */
export async function forEachOpenBooking(
  context: Context,
  userIds: string[],
  visit: (tx: Context, booking: BookingRow) => Promise<void>,
): Promise<void> {
  const open = await context.db
    .selectFrom("bookings")
    .select("id")
    .where((eb) => eb.and(userIds.map(hasParty)))
    .where("state", "in", OPEN_STATES)
    // Two callers then take their locks in the same order.
    .orderBy("itemId")
    .execute();
  for (const { id } of open) await withLockedBooking(context, id, visit);
}
