import { DAY_MS, later } from "@outlend/shared/rules/dates";
import { sql, type SqlBool } from "kysely";
import type { Context } from "../../context";

/**
 * For a query on `campuses`: the suggestions that moderators see. One made before signing up counts
 * only once an account uses it, so nobody can fill the queue without accounts.
 */
export const awaitingReview = sql<SqlBool>`(campuses.status = 'pending' and (
  campuses.suggested_by is not null
  or exists (select from users where users.campus_id = campuses.id)
  or exists (select from stores where stores.campus_id = campuses.id)
))`;

/** Drops the suggestions of people who never finished signing up. */
export async function clearAbandonedSuggestions({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom("campuses")
    .where("status", "=", "pending")
    .where("createdAt", "<", later(clock.now(), -7 * DAY_MS))
    .where((eb) => eb.not(awaitingReview))
    .execute();
}
