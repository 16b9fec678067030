import { sql, type RawBuilder } from "kysely";
import { allExcept, type Conditions } from "./conditions";
import { FACETS, passesOtherFacets, type Facet, type ValueCount } from "./facets";

/** Counts every facet in one pass over the entries. It can answer any search. */
export function countEntries(conditions: Conditions): RawBuilder<ValueCount> {
  const countsFor = (facet: Facet): RawBuilder<boolean> => passesOtherFacets(facet, conditions);
  return sql`
    select
      case
        when event_types is not null then 'eventType'
        when size is not null then 'size'
        when colour is not null then 'colour'
        when label_key is not null then 'label'
      end as facet,
      coalesce(event_types, size, colour, label_key) as value,
      count(*)
    from (
      select
        case when ${countsFor("eventType")} then event_types end as event_types,
        case when ${countsFor("size")} then size end as size,
        case when ${countsFor("colour")} then colour end as colour,
        case when ${countsFor("label")} then label_key end as label_key
      from search_entries
      where ${allExcept(conditions, FACETS)} and (${sql.join(FACETS.map(countsFor), sql` or `)})
    ) as counted
    group by grouping sets (event_types, size, colour, label_key)`;
}
