import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { Review } from "@outlend/shared/contracts/reviews";
import type { Context } from "../../context";
import { readNewestFirst, toPage } from "../../db/paging";
import { notFound } from "../../refusal";
import { blockedBetween } from "../safety/blockedBetween";
import { listerShownTo } from "../stores/listerShownTo";
import { selectReviews, toReview } from "./reviewRow";

export async function listStoreReviews(
  context: Context,
  viewerId: string,
  storeId: string,
  page: PageQuery,
): Promise<Page<Review>> {
  const { ownerUserId } = await context.db
    .selectFrom("stores")
    .select("ownerUserId")
    .where("id", "=", storeId)
    .where((eb) => listerShownTo(viewerId, eb.ref("stores.ownerUserId")))
    .executeTakeFirstOrThrow(() => notFound("store"));

  const reviews = selectReviews(context)
    .where("reviews.targetId", "=", ownerUserId)
    .where("reviews.revealedAt", "is not", null)
    .where("reviews.hiddenAt", "is", null)
    // The owner sees all that is published about them, so that they can report it.
    .$if(viewerId !== ownerUserId, (query) =>
      query.where((eb) => eb.not(blockedBetween(viewerId, eb.ref("reviews.authorId")))),
    );

  const rows = await readNewestFirst(reviews, ["reviews.createdAt", "reviews.id"], page);
  return toPage(rows, page.limit, (review) => [review.createdAt, review.id], toReview);
}
