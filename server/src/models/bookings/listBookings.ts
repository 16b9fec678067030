import type { BookingCounts, BookingsQuery } from "@outlend/shared/contracts/bookings";
import type { BookingSummary } from "@outlend/shared/contracts/bookingViews";
import type { Page } from "@outlend/shared/contracts/common";
import type { BookingRole } from "@outlend/shared/rules/bookingStates";
import { sql } from "kysely";
import { z } from "zod";
import type { Context } from "../../context";
import { readCursor, timeAndId, toPage } from "../../db/paging";
import { selectBookings } from "./bookingRow";
import { URGENCY } from "./saveBooking";
import { toBookingSummary } from "./toBookingSummary";

const position = z.tuple([z.enum(URGENCY), timeAndId]);

export async function listBookings(
  context: Context,
  userId: string,
  { role, cursor, limit }: BookingsQuery,
): Promise<Page<BookingSummary>> {
  const urgency = `${role}Urgency` as const;
  let query = selectBookings(context)
    .where(`${role}Id`, "=", userId)
    .orderBy(urgency, "desc")
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1);

  const after = readCursor(cursor, position);
  if (after) {
    const columns = sql`(${sql.ref(urgency)}, created_at, id)`;
    query = query.where(sql<boolean>`${columns} < (${sql.join(after.flat())})`);
  }
  return toPage(
    await query.execute(),
    limit,
    (booking) => [booking[urgency], [booking.createdAt, booking.id]],
    (booking) => toBookingSummary(context, booking, role),
  );
}

export async function countBookingsNeeding(
  { db }: Context,
  userId: string,
): Promise<BookingCounts> {
  async function countAs(role: BookingRole): Promise<number> {
    const { count } = await db
      .selectFrom("bookings")
      .select((eb) => eb.fn.countAll<number>().as("count"))
      .where(`${role}Id`, "=", userId)
      .where(`${role}Urgency`, "=", URGENCY.needsYou)
      .executeTakeFirstOrThrow();
    return count;
  }
  return { borrower: await countAs("borrower"), lister: await countAs("lister") };
}
