import { sql } from "kysely";
import type { Context } from "../../context";

/** Points the searches that measure from a campus, or filter by it, at the one that replaces it. */
export async function moveSavedSearches(
  { db }: Context,
  fromCampusId: string,
  toCampusId: string,
): Promise<void> {
  await db
    .updateTable("savedSearches")
    .set({ originCampusId: toCampusId })
    .where("originCampusId", "=", fromCampusId)
    .execute();
  await sql`
    update saved_searches set filters = jsonb_set(filters, '{campusId}',
      ((filters -> 'campusId') - ${[fromCampusId, toCampusId]}::text[]) || to_jsonb(${toCampusId}::text))
    where filters -> 'campusId' ? ${fromCampusId}`.execute(db);
}
