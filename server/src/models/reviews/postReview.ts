import type { NewReview, Review } from "@outlend/shared/contracts/reviews";
import { DAYS_REVIEW_STAYS_HIDDEN } from "@outlend/shared/rules/bookingDeadlines";
import { DAY_MS, later } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { enqueueFor } from "../../jobs/rowJob";
import { Refusal } from "../../refusal";
import { otherRole, roleIn, withLockedBooking } from "../bookings/bookingRow";
import { tell } from "../bookings/tell";
import { refuseContactDetails } from "../safety/refuseContactDetails";
import { revealReviews, revealReviewsJob } from "./revealReviews";
import { selectReviews, toReview } from "./reviewRow";
import { isReviewable } from "./reviewsOnBooking";

export function postReview(
  context: Context,
  authorId: string,
  bookingId: string,
  { stars, text }: NewReview,
): Promise<Review> {
  return withLockedBooking(context, bookingId, async (tx, booking) => {
    const now = tx.clock.now();
    const targetRole = otherRole(roleIn(booking, authorId));
    const target = booking[targetRole];
    if (!isReviewable(booking)) {
      throw new Refusal("conflict", "You can review once the outfit is back.");
    }
    if (target.deleted) throw new Refusal("conflict", "That account has been deleted.");
    refuseContactDetails(tx, { text });

    const { id } = await tx.db
      .insertInto("reviews")
      .values({ bookingId, authorId, targetId: target.id, stars, text, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(() => new Refusal("conflict", "You've already left a review."));

    const theirs = await tx.db
      .selectFrom("reviews")
      .select("id")
      .where("bookingId", "=", bookingId)
      .where("authorId", "=", target.id)
      .executeTakeFirst();
    if (theirs) {
      await revealReviews(tx, booking);
    } else {
      const revealAt = later(now, DAYS_REVIEW_STAYS_HIDDEN * DAY_MS);
      await enqueueFor(tx, revealReviewsJob, bookingId, revealAt);
      if (!booking.blocked) {
        await tell(tx, booking, [targetRole], {
          title: "How did it go?",
          body: `You've been reviewed for ${booking.itemTitle}. Leave yours to see it.`,
        });
      }
    }
    return toReview(await selectReviews(tx).where("reviews.id", "=", id).executeTakeFirstOrThrow());
  });
}
