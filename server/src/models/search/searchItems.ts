import type { Page } from "@outlend/shared/contracts/common";
import type { ItemSummary } from "@outlend/shared/contracts/items";
import type { ResultsQuery } from "@outlend/shared/contracts/search";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { toPage } from "../../db/paging";
import { allOf, clashingBlocks, type Conditions } from "./conditions";
import { SUMMARY_COLUMNS, toItemSummary } from "./itemSummary";
import { resolveSearch, type Searcher } from "./resolveSearch";
import { sortOrder, type SortOrder } from "./sortOrders";

interface PageEntry {
  itemId: string;
  ageRank: number;
  placeId: string;
  position: number;
}

/**
 * A broad search fills its page from a short walk through the entries in sort order. If the walk
 * falls short the search is a narrow one, so it is cheap to find every match and sort those.
 */
function pageEntries(
  query: ResultsQuery,
  conditions: Conditions,
  { keys, afterCursor, inOrder }: SortOrder,
): RawBuilder<PageEntry> {
  const rows = sql.lit(query.limit + 1);
  const columns = sql`item_id, lat, lng, point, age_rank, price_minor`;
  const clashes = clashingBlocks(query);
  // `offset 0` stops the planner from merging a subquery into the query around it. Here that would
  // make a join, which needn't keep the walk's order; in `sifted`, a second walk with no end.
  const dates = clashes && sql`not exists (${clashes} offset 0)`;

  return sql`(
    with walked as (
      select ${columns} from (${inOrder}) as search_entries
      where ${allOf(Object.values({ ...conditions, dates }))} limit ${rows}
    ), sifted as (
      select * from (
        select ${columns} from search_entries
        where ${allOf([...Object.values(conditions), afterCursor])} offset 0
      ) as matches order by ${keys} limit ${rows}
    )
    select item_id, age_rank, row_number() over (order by ${keys}) as position,
      (select id from search_places where lat = found.lat and lng = found.lng) as place_id
    from (
      select * from walked where (select count(*) from walked) = ${rows}
      union all
      select * from sifted where (select count(*) from walked) < ${rows}
    ) as found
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
