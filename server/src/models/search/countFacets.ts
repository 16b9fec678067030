import { COUNTED_LABELS, type Facets, type FacetsQuery } from "@outlend/shared/contracts/search";
import { labelKey } from "@outlend/shared/rules/spelling";
import { sql } from "kysely";
import type { Context } from "../../context";
import { countEntries } from "./countEntries";
import { countTallies, talliesCanCount } from "./countTallies";
import type { Facet, ValueCount } from "./facets";
import { resolveSearch, type Searcher } from "./resolveSearch";
import { labelMatches, toLabel } from "./suggestLabels";

type OptionRow = ValueCount & { name: string };

export async function countFacets(
  context: Context,
  searcher: Searcher,
  query: FacetsQuery,
): Promise<Facets> {
  const { conditions } = await resolveSearch(context, searcher, query);
  const counts = talliesCanCount(conditions)
    ? countTallies(conditions, query, searcher.id)
    : countEntries(conditions);
  const chosenLabels = (query.label ?? []).map(labelKey);

  const { rows } = await sql<OptionRow>`
    with counts as (${counts}), events as (
      select facet, event, sum(count) as count from counts, string_to_table(value, ',') as event
      where facet = 'eventType' and event <> '' group by facet, event
    ), labels as (
      select * from counts as labels (facet, key, count)
      where facet = 'label' and key <> '' and ${labelMatches(query.labelQ ?? "")}
      order by key = any (${chosenLabels}) desc, count desc, key
      limit ${COUNTED_LABELS + chosenLabels.length}
    )
    select *, '' as name from counts where facet in ('size', 'colour')
    union all select *, '' from events
    union all select *, (select name from search_labels where key = labels.key) from labels
    order by count desc, value`.execute(context.db);

  const rowsOf = (facet: Facet): OptionRow[] => rows.filter((row) => row.facet === facet);
  const optionsOf = <Name extends Facet>(facet: Name): Facets[Name] =>
    rowsOf(facet).map(({ value, count }) => ({ value, count })) as Facets[Name];

  const sizes = optionsOf("size");
  // Every item has one size, so the chosen sizes' counts add up to the total.
  const chosenSizes = sizes.filter(({ value }) => !conditions.size || query.size?.includes(value));
  return {
    total: chosenSizes.reduce((total, { count }) => total + count, 0),
    eventType: optionsOf("eventType"),
    size: sizes,
    colour: optionsOf("colour"),
    label: rowsOf("label").map(({ value, name, count }) => ({ ...toLabel(value, name), count })),
  };
}
