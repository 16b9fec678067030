import { BOOKING_STATES, isFinished } from "@outlend/shared/rules/bookingStates";
import { sql, type Expression } from "kysely";
import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { inTransaction } from "../../db/transaction";
import { hasParty, selectBookings, type BookingRow } from "./bookingRow";

const OPEN_STATES = BOOKING_STATES.filter((state) => !isFinished(state));

/** A condition: the booking is unfinished, and all of these users are party to it. */
export function isOpenFor(userIds: string[]): Expression<boolean> {
  const parties = sql.join(userIds.map(hasParty), sql` and `);
  return sql<boolean>`${parties} and bookings.state in (${sql.join(OPEN_STATES)})`;
}

/** Locks and visits those bookings. With the users locked, no new request can slip past it. */
export function forEachOpenBooking(
  context: Context,
  userIds: string[],
  visit: (tx: Context, booking: BookingRow) => Promise<void>,
): Promise<void> {
  const isOpen = isOpenFor(userIds);
  return inTransaction(context, async (tx) => {
    await lockRows(tx, "users", userIds);
    await lockRows(tx, "items", sql`(select item_id from bookings where ${isOpen})`);
    for (const booking of await selectBookings(tx).where(isOpen).execute()) {
      await visit(tx, booking);
    }
  });
}
