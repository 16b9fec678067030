import {
  MAX_RADIUS_KM,
  removableFilterSchema,
  type Alternatives,
  type RemovableFilter,
  type SearchQuery,
} from "@outlend/shared/contracts/search";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { entriesWithin } from "./area";
import { allExcept, allOf, type Conditions } from "./conditions";
import { resolveSearch, type Search, type Searcher } from "./resolveSearch";

const WIDER_RADII_KM = [2, 5, 10, 20, 30, MAX_RADIUS_KM];
const BESIDES_RADIUS = removableFilterSchema.exclude(["radiusKm"]).options;

/** A query for the `count` of a changed search. It has no row unless that beats the `present` one. */
function countIfMore(changed: RawBuilder<boolean>): RawBuilder<unknown> {
  return sql`select count(*) from search_entries where ${changed}
    having count(*) > (select count from present)`;
}

/** `coalesce` counts the radii in turn, and stops at the first that finds more. */
function widerRadius({ origin, conditions }: Search, radiusKm = Infinity): RawBuilder<unknown> {
  const radii = WIDER_RADII_KM.filter((km) => km > radiusKm);
  if (!origin || radii.length === 0) return sql`null`;
  const tries = radii.map((km) => {
    const wider = allOf([entriesWithin(origin, km), allExcept(conditions, ["radiusKm"])]);
    return sql`(
      select json_build_object('radiusKm', ${sql.lit(km)}, 'count', count)
      from (${countIfMore(wider)}) as counted
    )`;
  });
  return sql`coalesce(${sql.join(tries)})`;
}

/** The one of these filters whose removal finds the most, or null if none finds more. */
function bestRemoval(conditions: Conditions, filters: RemovableFilter[]): RawBuilder<unknown> {
  const removals = filters
    .filter((filter) => conditions[filter])
    .map((filter) => {
      const without = allExcept(conditions, [filter]);
      return sql`select ${sql.lit(filter)} as name, count from (${countIfMore(without)}) as counted`;
    });
  if (removals.length === 0) return sql`null`;
  return sql`(
    select json_build_object('filter', name, 'count', count)
    from (${sql.join(removals, sql` union all `)}) as removals order by count desc, name limit 1
  )`;
}

export async function findAlternatives(
  context: Context,
  searcher: Searcher,
  query: SearchQuery,
): Promise<Alternatives> {
  const search = await resolveSearch(context, searcher, query);
  const { conditions } = search;
  return context.db
    .with("present", (db) =>
      db
        .selectFrom("searchEntries")
        .select(context.db.fn.countAll().as("count"))
        .where(allOf(Object.values(conditions))),
    )
    .selectNoFrom([
      widerRadius(search, query.radiusKm).as("widerRadius"),
      sql`coalesce(
        ${bestRemoval(conditions, BESIDES_RADIUS)}, ${bestRemoval(conditions, ["radiusKm"])}
      )`.as("withoutFilter"),
    ])
    .$castTo<Alternatives>()
    .executeTakeFirstOrThrow();
}
