import { sql, type RawBuilder } from "kysely";
import { allOf, type Conditions } from "./conditions";
import { talliesShownTo } from "./tallies";

/** Counts all four facets in one pass. A row counts for one when it passes the other three. */
function addUp(rows: RawBuilder<unknown>, conditions: Conditions): RawBuilder<unknown> {
  const { eventType, size, colour, label } = conditions;
  const forEvents = allOf([size, colour, label]);
  const forSizes = allOf([colour, label, eventType]);
  const forColours = allOf([size, label, eventType]);
  const forLabels = allOf([size, colour, eventType]);
  return sql`
    select event_types, size, colour, key, sum(entries) as count from (
      select entries,
        case when ${forEvents} then event_types end as event_types,
        case when ${forSizes} then size end as size,
        case when ${forColours} then colour end as colour,
        case when ${forLabels} then label_key end as key
      from (${rows}) as candidates
      where ${forEvents} or ${forSizes} or ${forColours} or ${forLabels}
    ) as counted
    group by grouping sets (event_types, size, colour, key) having sum(entries) > 0`;
}

/**
 * A query for each option's `count`. A row has one of `event_types`, `size`, `colour` and a label's
 * `key`. It reads the tallies when they can answer, since the whole market is a lot to count.
 */
export function optionCounts(conditions: Conditions, viewerId: string): RawBuilder<unknown> {
  const { eventType, size, colour, label, lister, ...others } = conditions;
  const untallied = Object.values(others);
  if (untallied.some(Boolean)) {
    const entries = sql`select *, 1 as entries from search_entries where ${allOf([...untallied, lister])}`;
    return addUp(entries, conditions);
  }

  // Labels are tallied apart from the other options, so where one filters the other, no tally
  // passes, and the entries that do are counted instead.
  const counts = [addUp(talliesShownTo(viewerId), conditions)];
  if (label) {
    const entries = sql`select event_types, size, colour, null as label_key, 1 as entries
      from search_entries where ${allOf([label, lister])}`;
    counts.push(addUp(entries, { ...conditions, label: undefined }));
  }
  if (eventType || size || colour) {
    counts.push(sql`select null, null, null, label_key, count(*) from search_entries
      where ${allOf([eventType, size, colour, lister])} group by label_key`);
  }
  return sql.join(counts, sql` union all `);
}
