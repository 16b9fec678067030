import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { notFound } from "../../refusal";
import { refreshRating } from "./refreshRating";

/** Takes a review off the store page and out of the rating. The row stays as evidence. */
export function hideReview(context: Context, reviewId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const { targetId } = await tx.db
      .updateTable("reviews")
      .set((eb) => ({ hiddenAt: eb.fn.coalesce("hiddenAt", eb.val(tx.clock.now())) }))
      .where("id", "=", reviewId)
      .returning("targetId")
      .executeTakeFirstOrThrow(() => notFound("review"));
    await refreshRating(tx, targetId);
  });
}
