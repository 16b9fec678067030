import { sql } from "kysely";
import type { Context } from "../../context";

/** Works a user's rating out again from the reviews that others can see. Needs a transaction. */
export async function refreshRating({ db }: Context, userId: string): Promise<void> {
  // Locked first, so that the count sees any review that another transaction was adding.
  await db.selectFrom("users").select("id").where("id", "=", userId).forNoKeyUpdate().execute();
  const rating = await db
    .selectFrom("reviews")
    .select(sql<number>`coalesce(avg(stars), 0)`.as("ratingAvg"))
    .select(sql<number>`count(*)`.as("ratingCount"))
    .where("targetId", "=", userId)
    .where("revealedAt", "is not", null)
    .where("hiddenAt", "is", null)
    .executeTakeFirstOrThrow();
  await db.updateTable("users").set(rating).where("id", "=", userId).execute();
}
