import { COUNTED_LABELS, type Facets, type FacetsQuery } from "@outlend/shared/contracts/search";
import { labelKey } from "@outlend/shared/rules/spelling";
import { sql } from "kysely";
import type { Context } from "../../context";
import { optionCounts } from "./optionCounts";
import { resolveSearch, type Searcher } from "./resolveSearch";
import { labelMatches, toLabel } from "./suggestLabels";

type Facet = Exclude<keyof Facets, "total">;

interface Count {
  facet: Facet;
  value: string;
  name: string;
  count: number;
}

export async function countFacets(
  context: Context,
  searcher: Searcher,
  query: FacetsQuery,
): Promise<Facets> {
  const { conditions } = await resolveSearch(context, searcher, query);
  const chosenLabels = (query.label ?? []).map(labelKey);

  const { rows } = await sql<Count>`
    with counts as (${optionCounts(conditions, searcher.id)})
    select 'eventType' as facet, value, '' as name, sum(count) as count
    from counts, string_to_table(event_types, ',') as value where value <> '' group by value
    union all select 'size', size, '', count from counts where size is not null
    union all select 'colour', colour, '', count from counts where colour is not null
    union all (
      select 'label', key, (select name from search_labels where key = counts.key), count
      from counts where key <> '' and ${labelMatches(query.labelQ ?? "")}
      order by key = any (${chosenLabels}) desc, count desc, key
      limit ${COUNTED_LABELS + chosenLabels.length}
    )
    order by count desc, value`.execute(context.db);

  const rowsOf = (facet: Facet): Count[] => rows.filter((row) => row.facet === facet);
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
