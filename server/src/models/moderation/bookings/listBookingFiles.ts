import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { DisputesQuery, ListedBooking } from "@outlend/shared/contracts/moderation/bookings";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../../context";
import type { DB } from "../../../db/tables.generated";
import { hasParty } from "../../bookings/bookingRow";
import { anyUnder18 } from "../../safety/under18Sql";
import { readList, type ListRows } from "../lists";
import { personJson } from "../personSql";

/** A condition on `booking_events`. */
export const IS_RULING = sql<boolean>`actor = 'moderator' and step in ('complete', 'cancel')`;

export function selectListedBookings(
  context: Context,
): SelectQueryBuilder<DB, "bookings", Omit<ListedBooking, "listedAt">> {
  const parties = [sql<string>`bookings.borrower_id`, sql<string>`bookings.lister_id`];
  return context.db
    .selectFrom("bookings")
    .select(["bookings.id", "bookings.state", "itemTitle", "currency", "rentalMinor"])
    .select([
      "depositMinor",
      personJson(context, "bookings.borrowerId").as("borrower"),
      personJson(context, "bookings.listerId").as("lister"),
      anyUnder18(context, parties).as("involvesUnder18"),
    ]);
}

/** Disputes, and outfits that are still out with a suspended party. */
export function disputeQueue(context: Context): ListRows<ListedBooking> {
  return selectListedBookings(context)
    .select((eb) => eb.ref("caseOpenedAt").$notNull().as("listedAt"))
    .where("caseOpenedAt", "is not", null);
}

export function listDisputes(context: Context, query: DisputesQuery): Promise<Page<ListedBooking>> {
  if (query.status === "open") {
    return readList<ListedBooking>(context, disputeQueue(context), "under18ThenOldest", query);
  }
  const ruledOn = selectListedBookings(context)
    .innerJoin("bookingEvents", "bookingEvents.bookingId", "bookings.id")
    .select("bookingEvents.createdAt as listedAt")
    .where(IS_RULING);
  return readList<ListedBooking>(context, ruledOn, "newest", query);
}

export function listBookingsOf(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<ListedBooking>> {
  const bookings = selectListedBookings(context)
    .select("createdAt as listedAt")
    .where(hasParty(userId));
  return readList<ListedBooking>(context, bookings, "newest", query);
}
