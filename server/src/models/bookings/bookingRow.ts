import type { BookingRole } from "@outlend/shared/rules/bookingStates";
import { sql, type Expression, type Selectable, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import type { DB } from "../../db/tables.generated";
import { inTransaction } from "../../db/transaction";
import { notFound } from "../../refusal";
import { publicUserJson, type PublicUserRow } from "../accounts/publicUser";
import { blockedBetween } from "../safety/blockedBetween";

export type BookingColumns = Selectable<DB["bookings"]>;

export interface BookingRow extends BookingColumns {
  borrower: PublicUserRow;
  lister: PublicUserRow;
  blocked: boolean;
  storeId: string;
  /** False once the listing was taken down, when its photos need signed links. */
  photosListed: boolean;
  itemOutElsewhere: boolean;
}

const itemOutElsewhere = sql<boolean>`exists (
  select from bookings as other
  where other.item_id = bookings.item_id and other.id <> bookings.id
    and other.handed_over_at is not null and other.returned_at is null and other.state <> 'completed'
)`;

const photosListed = sql<boolean>`not exists (
  select from photos where id = any(bookings.item_photo_ids) and not listed
)`;

export function selectBookings({ db }: Context): SelectQueryBuilder<DB, "bookings", BookingRow> {
  return db
    .selectFrom("bookings")
    .selectAll("bookings")
    .select(({ ref }) => [
      publicUserJson(ref("bookings.borrowerId")).as("borrower"),
      publicUserJson(ref("bookings.listerId")).as("lister"),
      blockedBetween(ref("bookings.borrowerId"), ref("bookings.listerId")).as("blocked"),
      sql<string>`(select store_id from items where id = bookings.item_id)`.as("storeId"),
      photosListed.as("photosListed"),
      itemOutElsewhere.as("itemOutElsewhere"),
    ]);
}

/** A condition: this user is the borrower or the lister. */
export function hasParty(userId: string): Expression<boolean> {
  return sql<boolean>`(bookings.borrower_id = ${userId} or bookings.lister_id = ${userId})`;
}

export function findBooking(context: Context, id: string): Promise<BookingRow> {
  return selectBookings(context)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("booking"));
}

/** Locks the parties, whose ratings and payouts it may touch, and the item, for its bookings. */
export function withLockedBooking<Result>(
  context: Context,
  id: string,
  work: (tx: Context, booking: BookingRow) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (tx) => {
    const parties = sql`unnest(array[borrower_id, lister_id])`;
    await lockRows(tx, "users", sql`(select ${parties} from bookings where id = ${id})`);
    await lockRows(tx, "items", sql`(select item_id from bookings where id = ${id})`);
    return work(tx, await findBooking(tx, id));
  });
}

/** To anyone but its two parties, a booking doesn't exist. */
export function roleIn(booking: BookingRow, userId: string): BookingRole {
  if (userId === booking.borrowerId) return "borrower";
  if (userId === booking.listerId) return "lister";
  throw notFound("booking");
}

export function otherRole(role: BookingRole): BookingRole {
  return role === "borrower" ? "lister" : "borrower";
}

export function partiesCanDeal({ blocked, borrower, lister }: BookingRow): boolean {
  return !blocked && [borrower, lister].every((party) => !party.suspended && !party.deleted);
}
