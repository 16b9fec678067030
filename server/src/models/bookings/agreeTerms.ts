import type { Checkout } from "@outlend/shared/contracts/bookings";
import { checklistFor } from "@outlend/shared/rules/checklist";
import {
  countDays,
  rentalDatesProblem,
  rentalDueAt,
  rentalStartsAt,
} from "@outlend/shared/rules/dates";
import { commissionOn, quoteRental } from "@outlend/shared/rules/money";
import { isUnder18 } from "@outlend/shared/rules/people";
import { sql, type AliasableExpression } from "kysely";
import type { Context } from "../../context";
import { invalidField, notFound, Refusal } from "../../refusal";
import { blockedBetween } from "../safety/blockedBetween";
import type { BookingColumns } from "./bookingRow";
import { datesAreTaken, datesTaken } from "./reserveDates";

type AgreedItem = "itemId" | "itemTitle" | "itemPhotoIds" | "itemDetails";
type AgreedMeeting = "borrowerId" | "listerId" | "meetingPlace" | "checklist";
type AgreedDates = "startDate" | "endDate" | "timeZone" | "startsAt" | "dueAt";
type AgreedPrice = "currency" | "rentalMinor" | "depositMinor" | "commissionMinor";
type AgreedShare = "friendOwnerId" | "friendSharePct";
type Terms = Pick<
  BookingColumns,
  AgreedItem | AgreedMeeting | AgreedDates | AgreedPrice | AgreedShare
>;

/** Checks a checkout against the listing as it is now, and gives what the booking would keep. */
export async function agreeTerms(
  context: Context,
  borrowerId: string,
  checkout: Checkout,
): Promise<Terms> {
  const { itemId, startDate, endDate, meetingPlace } = checkout;
  const now = context.clock.now();
  const item = await context.db
    .selectFrom("items")
    .innerJoin("campuses", "campuses.id", "items.campusId")
    .innerJoin("users as lister", "lister.id", "items.listerId")
    .innerJoin("users as borrower", (join) => join.on("borrower.id", "=", borrowerId))
    .leftJoin("friendOwners", "friendOwners.id", "items.friendOwnerId")
    .select(["items.title", "items.description", "items.careNote", "items.label", "items.size"])
    .select(["items.colour", "items.photoIds", "items.status", "items.listerId", "items.currency"])
    .select(["items.pricePerDayMinor", "items.depositMinor", "items.friendOwnerId"])
    .select(["campuses.timeZone", "friendOwners.payoutSharePct", "borrower.dob as borrowerDob"])
    .select([
      sql<boolean>`borrower.suspended or borrower.deleted_at is not null`.as("borrowerGone"),
      datesAreTaken(itemId, checkout).as("datesAreTaken"),
      alreadyAsked(borrowerId, checkout).as("alreadyAsked"),
    ])
    .where("items.id", "=", itemId)
    .where("items.status", "in", ["live", "paused"])
    .where("lister.suspended", "=", false)
    .where((eb) => eb.not(blockedBetween(borrowerId, eb.ref("items.listerId"))))
    .executeTakeFirstOrThrow(() => notFound("outfit"));

  if (item.borrowerGone) throw new Refusal("forbidden", "Your account is no longer active.");
  if (item.listerId === borrowerId) {
    throw new Refusal("forbidden", "You can't borrow your own outfit.");
  }
  if (item.status !== "live") {
    throw new Refusal("conflict", "This outfit isn't for hire right now.");
  }

  const { listerId, timeZone, currency, friendOwnerId } = item;
  const datesProblem = rentalDatesProblem(checkout, now, timeZone);
  if (datesProblem) throw invalidField("startDate", datesProblem);
  if (item.datesAreTaken) throw datesTaken();
  if (item.alreadyAsked) {
    throw new Refusal("conflict", "You've already asked for those days. It's in Bookings.");
  }

  const { rentalMinor, depositMinor, totalMinor } = quoteRental(item, countDays(checkout));
  if (totalMinor !== checkout.totalMinor) {
    throw new Refusal("price_changed", "The price has changed. Check the new total.");
  }

  const { description, careNote, label, size, colour } = item;
  return {
    itemId,
    itemTitle: item.title,
    itemPhotoIds: item.photoIds,
    itemDetails: { description, careNote, label, size, colour },
    borrowerId,
    listerId,
    meetingPlace,
    checklist: checklistFor(isUnder18(item.borrowerDob, now)).map(({ key }) => key),
    startDate,
    endDate,
    timeZone,
    startsAt: rentalStartsAt(startDate, timeZone),
    dueAt: rentalDueAt(endDate, timeZone),
    currency,
    rentalMinor,
    depositMinor,
    commissionMinor: commissionOn(rentalMinor),
    friendOwnerId,
    friendSharePct: item.payoutSharePct ?? 0,
  };
}

/** A retry under a new key, as after the app restarts, would otherwise hold the card twice. */
function alreadyAsked(borrowerId: string, checkout: Checkout): AliasableExpression<boolean> {
  return sql<boolean>`exists (
    select from bookings
    where item_id = ${checkout.itemId} and borrower_id = ${borrowerId} and state = 'requested'
      and start_date = ${checkout.startDate} and end_date = ${checkout.endDate}
  )`;
}
