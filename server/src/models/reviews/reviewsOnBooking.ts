import type { Booking } from "@outlend/shared/contracts/bookingViews";
import type { BookingRole } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { otherRole, type BookingRow } from "../bookings/bookingRow";
import { selectReviews, toReview } from "./reviewRow";

/** A ruling can complete a booking whose outfit never came back. That deserves a review too. */
export function isReviewable({ returnedAt, state }: BookingRow): boolean {
  return returnedAt !== null || state === "completed";
}

export async function reviewsOnBooking(
  context: Context,
  booking: BookingRow,
  role: BookingRole,
): Promise<Booking["reviews"]> {
  if (!isReviewable(booking)) {
    return { canPost: false, mine: null, theirs: null, theirsWaiting: false };
  }

  const reviews = await selectReviews(context)
    .where("reviews.bookingId", "=", booking.id)
    .execute();
  const mine = reviews.find((review) => review.authorId === booking[role].id);
  const theirs = reviews.find((review) => review !== mine && !review.hiddenAt);
  return {
    canPost: !mine && !booking[role].suspended && !booking[otherRole(role)].deleted,
    mine: mine ? toReview(mine) : null,
    theirs: theirs?.revealedAt ? toReview(theirs) : null,
    theirsWaiting: theirs?.revealedAt === null,
  };
}
