import type { Context } from "@outlend/server/src/context";
import { acceptBooking } from "@outlend/server/src/models/bookings/acceptBooking";
import { findBooking, type BookingRow } from "@outlend/server/src/models/bookings/bookingRow";
import { cancelBooking } from "@outlend/server/src/models/bookings/cancelBooking";
import { checkBooking } from "@outlend/server/src/models/bookings/checkBooking";
import { declineBooking } from "@outlend/server/src/models/bookings/declineBooking";
import { handOver } from "@outlend/server/src/models/bookings/handOver";
import { reportIssue } from "@outlend/server/src/models/bookings/reportIssue";
import { requestBooking } from "@outlend/server/src/models/bookings/requestBooking";
import { returnItem } from "@outlend/server/src/models/bookings/returnItem";
import { markInboxRead } from "@outlend/server/src/models/notifications/unread";
import { pendingTransfers } from "@outlend/server/src/models/payments/orderTransfer";
import { performTransfer } from "@outlend/server/src/models/payments/performTransfer";
import { postReview } from "@outlend/server/src/models/reviews/postReview";
import type { Listing } from "@outlend/shared/contracts/listings";
import { addDays, dateAt } from "@outlend/shared/rules/dates";
import { suggestMeetingPlaces } from "@outlend/shared/rules/meetingPlaces";
import { quoteRental } from "@outlend/shared/rules/money";
import { randomUUID } from "node:crypto";
import { daysAgo } from "./daysAgo";
import { inTurn } from "./inTurn";
import { REVIEWS_OF_BORROWERS, REVIEWS_OF_LISTERS } from "./reviewTexts";

const RENTAL_DAYS = 3;
const CARD = { number: "4242424242424242", expMonth: 12, expYear: 2099, cvc: "123" };

interface Step {
  /** Counted from the first day of the rental. */
  day: number;
  take(context: Context, booking: BookingRow, turn: number): Promise<unknown>;
}

async function dispute(context: Context, { id, listerId, borrowerId }: BookingRow): Promise<void> {
  await reportIssue(context, listerId, id, {
    reason: "damaged",
    details: "There's an ink stain inside the left cuff. The dry cleaner quoted $18.",
    photoIds: [],
  });
  await reportIssue(context, borrowerId, id, {
    reason: "other",
    details: "I think the mark was there when I picked it up. I only wore it to one interview.",
    photoIds: [],
  });
}

const STEPS = {
  accept: { day: -1.9, take: (then, { listerId, id }) => acceptBooking(then, listerId, id) },
  decline: { day: -1.9, take: (then, { listerId, id }) => declineBooking(then, listerId, id) },
  cancel: { day: -1.8, take: (then, { borrowerId, id }) => cancelBooking(then, borrowerId, id) },
  handOver: {
    day: 0,
    take: (then, { borrowerId, id, handoverCode }) => handOver(then, borrowerId, id, handoverCode),
  },
  return: { day: 2, take: (then, { listerId, id }) => returnItem(then, listerId, id) },
  dispute: { day: 2.2, take: dispute },
  borrowerReviews: {
    day: 2.2,
    take: (then, { borrowerId, id }, turn) =>
      postReview(then, borrowerId, id, inTurn(REVIEWS_OF_LISTERS, turn)),
  },
  listerReviews: {
    day: 2.3,
    take: (then, { listerId, id }, turn) =>
      postReview(then, listerId, id, inTurn(REVIEWS_OF_BORROWERS, turn)),
  },
  runLate: { day: 3, take: (then, { id }) => checkBooking(then, id) },
  complete: { day: 4.1, take: (then, { id }) => checkBooking(then, id) },
} satisfies Record<string, Step>;
export type StepName = keyof typeof STEPS;

export interface Story {
  borrower: string;
  lister: string;
  /** Its place in the lister's store: 0 is the newest, and -1 the oldest. */
  outfit: number;
  /** Today is 0. */
  startsOnDay: number;
  /** What happened after the request. */
  steps: StepName[];
}

/** Takes one booking through the real models, each step at its own time in the past. */
export async function playBooking(
  context: Context,
  { startsOnDay, steps }: Story,
  { borrowerId, listing, turn }: { borrowerId: string; listing: Listing; turn: number },
): Promise<void> {
  // A rental that is yet to start was arranged a few hours ago.
  const on = (day: number): Context => daysAgo(context, -(Math.min(startsOnDay, 1.75) + day));
  const campus = await context.db
    .selectFrom("campuses")
    .select(["shortName", "kind", "locality", "timeZone"])
    .where("id", "=", listing.campusId)
    .executeTakeFirstOrThrow();
  const startDate = addDays(dateAt(context.clock.now(), campus.timeZone), startsOnDay);
  const id = await requestBooking(on(-2), borrowerId, randomUUID(), {
    itemId: listing.id,
    startDate,
    endDate: addDays(startDate, RENTAL_DAYS - 1),
    meetingPlace: inTurn(suggestMeetingPlaces(campus), turn).place,
    safetyConfirmed: true,
    totalMinor: quoteRental(listing, RENTAL_DAYS).totalMinor,
    card: CARD,
  });

  const booking = await findBooking(context, id);
  for (const name of steps) {
    const { day, take }: Step = STEPS[name];
    const then = on(day);
    await take(then, booking, turn);
    for (const transfer of await pendingTransfers(then, id)) {
      await performTransfer(then, transfer.id);
    }
  }

  // Only an unanswered request is still news.
  if (steps.length === 0) return;
  for (const userId of [borrowerId, booking.listerId]) {
    await markInboxRead(context, userId, `/booking/${id}`);
  }
}
