import type { SearchFilters } from "@outlend/shared/contracts/search";
import { sql, type RawBuilder } from "kysely";
import { allOf, blockClashes, type Conditions } from "./conditions";
import { COLUMN_OF, FACETS, passesOtherFacets, type Facet, type ValueCount } from "./facets";

const ANSWERED_BY_TALLIES = new Set<string>([...FACETS, "maxPriceMinor", "dates", "lister"]);

/** The tallies are of the whole market, so they know nothing of an area or of words. */
export function talliesCanCount(conditions: Conditions): boolean {
  return Object.entries(conditions).every(([name, set]) => !set || ANSWERED_BY_TALLIES.has(name));
}

/** The few entries that are tallied but mustn't count: hidden ones, and those that aren't free. */
function unavailable(filters: SearchFilters, viewerId: string): RawBuilder<boolean> {
  // Given arrays, the planner looks each id up. Given joins, it reads every entry.
  const hidden = sql<boolean>`lister_id = any (array(select listers_hidden_from(${viewerId})))`;
  const clashes = blockClashes(filters);
  if (!clashes) return hidden;
  return sql`(${hidden} or item_id = any (array(select item_id from blocks where ${clashes})))`;
}

/** Where the top price would go among a tally's sorted prices is how many are within it. */
function entriesWithinPrice({ maxPriceMinor }: SearchFilters): RawBuilder<number> {
  if (maxPriceMinor === undefined) return sql`cardinality(prices_minor)`;
  return sql`width_bucket(${maxPriceMinor}, prices_minor)`;
}

/** With red chosen, sizes are counted from the tallies by size and colour, whose bits are 0110. */
function facetBits(counted: Facet, conditions: Conditions): string {
  return FACETS.map((facet) => (facet === counted || conditions[facet] ? "1" : "0")).join("");
}

/** Gives what `countEntries` would, without reading the whole market. */
export function countTallies(
  conditions: Conditions,
  filters: SearchFilters,
  viewerId: string,
): RawBuilder<ValueCount> {
  const countsOf = (facet: Facet): RawBuilder<ValueCount> => sql`
    select ${sql.lit(facet)} as facet, value, sum(entries) as count from (
      select ${COLUMN_OF[facet]} as value, sign * ${entriesWithinPrice(filters)} as entries
      from search_tallies
      where facets = ${facetBits(facet, conditions)} and ${passesOtherFacets(facet, conditions)}
      union all
      select ${COLUMN_OF[facet]}, -1 from unavailable where ${passesOtherFacets(facet, conditions)}
    ) as parts
    group by value having sum(entries) > 0`;

  return sql`
    with unavailable as (
      select event_types, size, colour, label_key from search_entries
      where ${allOf([unavailable(filters, viewerId), conditions.maxPriceMinor])}
    )
    ${sql.join(FACETS.map(countsOf), sql` union all `)}`;
}
