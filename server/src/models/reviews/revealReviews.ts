import type { Context } from "../../context";
import { rowJob } from "../../jobs/rowJob";
import { roleIn, type BookingRow } from "../bookings/bookingRow";
import { saveBooking } from "../bookings/saveBooking";
import { tell } from "../bookings/tell";
import { refreshRating } from "./refreshRating";

export const revealReviewsJob = rowJob("reveal_reviews");

/** Shows a locked booking's waiting reviews, and counts them in the ratings. */
export async function revealReviews(tx: Context, booking: BookingRow): Promise<void> {
  const revealed = await tx.db
    .updateTable("reviews")
    .set({ revealedAt: tx.clock.now() })
    .where("bookingId", "=", booking.id)
    .where("revealedAt", "is", null)
    .returning("targetId")
    .execute();
  if (revealed.length === 0) return;

  for (const { targetId } of revealed) {
    await refreshRating(tx, targetId);
    // Even after a block: the review is public now, and they may want to report it.
    await tell(tx, booking, [roleIn(booking, targetId)], {
      title: "You have a new review",
      body: `See what they said about the booking for ${booking.itemTitle}.`,
    });
  }
  await saveBooking(tx, booking, {});
}
