import type { Page } from "@outlend/shared/contracts/common";
import type { ItemSummary } from "@outlend/shared/contracts/items";
import type { ResultsQuery } from "@outlend/shared/contracts/search";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { toPage } from "../../db/paging";
import { allOf, clashingBlocks, type Conditions } from "./conditions";
import { SUMMARY_COLUMNS, toItemSummary } from "./itemSummary";
import { unmerged } from "./plannerHints";
import { resolveSearch, type Searcher } from "./resolveSearch";
import { sortOrder, type SortOrder } from "./sortOrders";

/** All that any order sorts by. */
const SORTED_COLUMNS = sql`item_id, lat, lng, point, age_rank, price_minor`;

interface PageEntry {
  itemId: string;
  ageRank: number;
  placeId: string;
  position: number;
}

/** The matches among the next few thousand entries in sort order. Quick when many match. */
function walk(query: ResultsQuery, conditions: Conditions, order: SortOrder): RawBuilder<unknown> {
  // Merged, this would become a join, which needn't keep the entries in order.
  const blocks = clashingBlocks(query);
  const dates = blocks && sql`not exists ${unmerged(blocks)}`;
  return sql`
    select ${SORTED_COLUMNS} from (${order.nextEntries}) as search_entries
    where ${allOf(Object.values({ ...conditions, dates }))}`;
}

/** Every match, found by the filters' indexes and then sorted. Quick when few match. */
function sift(conditions: Conditions, order: SortOrder): RawBuilder<unknown> {
  // Merged, this could become a second walk, and one with no end.
  const matches = unmerged(sql`
    select ${SORTED_COLUMNS} from search_entries
    where ${allOf([...Object.values(conditions), order.afterCursor])}`);
  return sql`select * from ${matches} as matches order by ${order.keys}`;
}

/**
 * The planner can't tell how many entries will match, so the statement walks first, and sifts only
 * if the walk didn't fill the page. PostgreSQL doesn't run a `with` query that nothing reads.
 */
function pageEntries(
  query: ResultsQuery,
  conditions: Conditions,
  order: SortOrder,
): RawBuilder<PageEntry> {
  const wanted = sql.lit(query.limit + 1);
  return sql`(
    with walked as (${walk(query, conditions, order)} limit ${wanted}),
    sifted as (${sift(conditions, order)} limit ${wanted}),
    found as (
      select * from walked where (select count(*) from walked) = ${wanted}
      union all
      select * from sifted where (select count(*) from walked) < ${wanted}
    )
    select item_id, age_rank, row_number() over (order by ${order.keys}) as position,
      (select id from search_places where lat = found.lat and lng = found.lng) as place_id
    from found
  )`;
}

export async function searchItems(
  context: Context,
  searcher: Searcher,
  query: ResultsQuery,
): Promise<Page<ItemSummary>> {
  const { origin, conditions } = await resolveSearch(context, searcher, query);
  const order = sortOrder(query, origin);
  const rows = await context.db
    .selectFrom(pageEntries(query, conditions, order).as("page"))
    .innerJoin("items", "items.id", "page.itemId")
    .innerJoin("campuses", "campuses.id", "items.campusId")
    .select([...SUMMARY_COLUMNS, "page.ageRank", "page.placeId"])
    .orderBy("page.position")
    .execute();
  return toPage(rows, query.limit, order.positionOf, (row) => toItemSummary(row, origin));
}
