import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { Review } from "@outlend/shared/contracts/reviews";
import { sql } from "kysely";
import type { Context } from "../../context";
import { readCursor, timeAndId, toPage } from "../../db/paging";
import { notFound } from "../../refusal";
import { blockedBetween } from "../safety/blockedBetween";
import { selectReviews, toReview } from "./reviewRow";

export async function listStoreReviews(
  context: Context,
  viewerId: string,
  storeId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  const owner = await context.db
    .selectFrom("stores")
    .innerJoin("users", "users.id", "stores.ownerUserId")
    .select("users.id")
    .where("stores.id", "=", storeId)
    .where("users.suspended", "=", false)
    .where("users.deletedAt", "is", null)
    .where((eb) => eb.not(blockedBetween(viewerId, eb.ref("users.id"))))
    .executeTakeFirstOrThrow(() => notFound("store"));

  let query = selectReviews(context)
    .where("reviews.targetId", "=", owner.id)
    .where("reviews.revealedAt", "is not", null)
    .where("reviews.hiddenAt", "is", null)
    .where((eb) => eb.not(blockedBetween(viewerId, eb.ref("reviews.authorId"))))
    .orderBy("reviews.createdAt", "desc")
    .orderBy("reviews.id", "desc")
    .limit(limit + 1);

  const after = readCursor(cursor, timeAndId);
  if (after)
    query = query.where(sql<boolean>`(reviews.created_at, reviews.id) < (${sql.join(after)})`);
  return toPage(await query.execute(), limit, (review) => [review.createdAt, review.id], toReview);
}
