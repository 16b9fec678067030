import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { DisputesQuery, ListedBooking } from "@outlend/shared/contracts/moderation/bookings";
import type { SelectQueryBuilder } from "kysely";
import type { Context } from "../../../context";
import type { DB } from "../../../db/tables.generated";
import { hasParty } from "../../bookings/bookingRow";
import { readList, type ListRows } from "../lists";
import { involvesUnder18, personJson } from "../personSql";

export function selectListedBookings(
  context: Context,
): SelectQueryBuilder<DB, "bookings", Omit<ListedBooking, "listedAt">> {
  return context.db
    .selectFrom("bookings")
    .select(["bookings.id", "bookings.state", "itemTitle", "currency", "rentalMinor"])
    .select([
      "depositMinor",
      personJson(context, "bookings.borrowerId").as("borrower"),
      personJson(context, "bookings.listerId").as("lister"),
      involvesUnder18(context, "bookings.borrowerId", "bookings.listerId").as("involvesUnder18"),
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
    .where("actor", "=", "moderator")
    .where("step", "in", ["complete", "cancel"]);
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
