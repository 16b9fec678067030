import { searchFiltersSchema, type SearchFilters } from "@outlend/shared/contracts/search";
import { dateAt, HOUR_MS, later } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { notify } from "../notifications/notify";
import { allOf } from "../search/conditions";
import { resolveSearch, type Searcher } from "../search/resolveSearch";

/** Just under a day, so that a run which is a little quicker than yesterday's skips nobody. */
const QUIET_MS = 23.5 * HOUR_MS;

/** Other people's matching items, published after one moment and up to another. */
async function countNewMatches(
  context: Context,
  searcher: Searcher,
  filters: SearchFilters,
  [since, until]: [Date, Date],
): Promise<number> {
  const lastDay = filters.to ?? filters.from;
  if (lastDay && lastDay < dateAt(until, "UTC")) return 0;

  const { conditions } = await resolveSearch(context, searcher, filters);
  const { count } = await context.db
    .selectFrom("searchEntries")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where(allOf(Object.values(conditions)))
    .where("listerId", "<>", searcher.id)
    .where("ageRank", "<", -since.getTime())
    .where("ageRank", ">=", -until.getTime())
    .executeTakeFirstOrThrow();
  return count;
}

async function checkSearch(tx: Context, id: string): Promise<void> {
  const now = tx.clock.now();
  const search = await tx.db
    .selectFrom("savedSearches")
    .innerJoin("users", "users.id", "savedSearches.userId")
    .select(["userId", "name", "filters", "originCampusId", "campusId", "checkedAt", "alertedAt"])
    .where("savedSearches.id", "=", id)
    .where("alerts", "=", true)
    .where("users.suspended", "=", false)
    .forUpdate("savedSearches")
    .executeTakeFirst();
  if (!search || (search.alertedAt && later(search.alertedAt, QUIET_MS) > now)) return;

  const searcher = { id: search.userId, campusId: search.originCampusId ?? search.campusId };
  const filters = searchFiltersSchema.parse(search.filters);
  const count = await countNewMatches(tx, searcher, filters, [search.checkedAt, now]);
  await tx.db
    .updateTable("savedSearches")
    .set({ checkedAt: now, alertedAt: count > 0 ? now : search.alertedAt })
    .where("id", "=", id)
    .execute();
  if (count === 0) return;

  await notify(tx, search.userId, {
    topic: "saved_searches",
    title: count === 1 ? "A new outfit for you" : `${count} new outfits for you`,
    body: `Just listed for your search “${search.name}”.`,
    link: `/saved?search=${id}`,
  });
}

/** Tells students of new matches for their saved searches: once a day for each, at most. */
export async function alertNewMatches(context: Context): Promise<void> {
  const searches = await context.db
    .selectFrom("savedSearches")
    .select("id")
    .where("alerts", "=", true)
    .orderBy("id")
    .execute();
  for (const { id } of searches) await inTransaction(context, (tx) => checkSearch(tx, id));
}
