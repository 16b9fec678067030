import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { inTransaction } from "../../db/transaction";
import { notFound } from "../../refusal";
import { notify, type Notice } from "../notifications/notify";
import { refreshRating } from "./refreshRating";

function setHiddenAt(
  context: Context,
  reviewId: string,
  hiddenAt: Date | null,
  toAuthor: Pick<Notice, "title" | "body">,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const { authorId, targetId, bookingId } = await tx.db
      .selectFrom("reviews")
      .select(["authorId", "targetId", "bookingId"])
      .where("id", "=", reviewId)
      .executeTakeFirstOrThrow(() => notFound("review"));
    await lockRows(tx, "users", [targetId]);
    await tx.db.updateTable("reviews").set({ hiddenAt }).where("id", "=", reviewId).execute();
    await refreshRating(tx, targetId);
    await notify(tx, authorId, { ...toAuthor, topic: "account", link: `/booking/${bookingId}` });
  });
}

/** Takes a review off the store page and out of the rating. The row stays as evidence. */
export function hideReview(context: Context, reviewId: string): Promise<void> {
  return setHiddenAt(context, reviewId, context.clock.now(), {
    title: "A moderator hid one of your reviews",
    body: `It broke our rules. If that seems wrong, write to ${context.settings.SUPPORT_EMAIL}.`,
  });
}

export function unhideReview(context: Context, reviewId: string): Promise<void> {
  return setHiddenAt(context, reviewId, null, {
    title: "Your review is no longer hidden",
    body: "A moderator looked at it again, and it's back on show.",
  });
}
