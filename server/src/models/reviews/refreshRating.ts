import { sql } from "kysely";
import type { Context } from "../../context";

/** Works a locked user's rating out again from the reviews that others can see. */
export async function refreshRating(tx: Context, userId: string): Promise<void> {
  const rating = await tx.db
    .selectFrom("reviews")
    .select(sql<number>`coalesce(avg(stars), 0)`.as("ratingAvg"))
    .select(sql<number>`count(*)`.as("ratingCount"))
    .where("targetId", "=", userId)
    .where("revealedAt", "is not", null)
    .where("hiddenAt", "is", null)
    .executeTakeFirstOrThrow();
  await tx.db.updateTable("users").set(rating).where("id", "=", userId).execute();
}
