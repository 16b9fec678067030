import type { Review } from "@outlend/shared/contracts/reviews";
import type { Selectable, SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import type { DB } from "../../db/tables.generated";
import { publicUserJson, toPublicUser, type PublicUserRow } from "../accounts/publicUser";

interface ReviewRow extends Selectable<DB["reviews"]> {
  author: PublicUserRow;
  borrowerId: string;
  itemTitle: string;
}

export function selectReviews({
  db,
}: Context): SelectQueryBuilder<DB, "reviews" | "bookings", ReviewRow> {
  return db
    .selectFrom("reviews")
    .innerJoin("bookings", "bookings.id", "reviews.bookingId")
    .selectAll("reviews")
    .select(["bookings.borrowerId", "bookings.itemTitle"])
    .select((eb) => publicUserJson(eb.ref("reviews.authorId")).as("author"));
}

export function toReview(row: ReviewRow): Review {
  const { id, bookingId, authorId, targetId, stars, text } = row;
  const byBorrower = authorId === row.borrowerId;
  return {
    id,
    bookingId,
    authorId,
    targetId,
    author: toPublicUser(row.author),
    authorRole: byBorrower ? "borrower" : "lister",
    itemTitle: byBorrower ? row.itemTitle : null,
    stars,
    text,
    revealed: row.revealedAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}
