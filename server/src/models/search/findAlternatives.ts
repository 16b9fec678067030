import {
  MAX_RADIUS_KM,
  removableFilterSchema,
  type Alternatives,
  type SearchQuery,
} from "@outlend/shared/contracts/search";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { entriesWithin } from "./area";
import { allOf, type Conditions } from "./conditions";
import { resolveSearch, type Search, type Searcher } from "./resolveSearch";

const WIDER_RADII_KM = [2, 5, 10, 20, 30, MAX_RADIUS_KM];

/** A query for one row: the option's `value`, and the `count` of entries under its conditions. */
function counted(value: string | number, conditions: Conditions): RawBuilder<unknown> {
  return sql`select ${sql.lit(value)} as value, count(*) from search_entries
    where ${allOf(Object.values(conditions))} having count(*) > (select count from present)`;
}

/** The radii are counted in turn, and only until one finds more. */
function widerRadius({ origin, conditions }: Search, radiusKm = Infinity): RawBuilder<unknown> {
  const radii = WIDER_RADII_KM.filter((km) => km > radiusKm);
  if (!origin || radii.length === 0) return sql`null`;
  const tries = radii.map((km) => {
    const wider = counted(km, { ...conditions, radiusKm: entriesWithin(origin, km) });
    return sql`(select json_build_object('radiusKm', value, 'count', count) from (${wider}) as wider)`;
  });
  return sql`coalesce(${sql.join(tries)})`;
}

function bestRemoval(conditions: Conditions, filters: (keyof Conditions)[]): RawBuilder<unknown> {
  const removals = filters
    .filter((filter) => conditions[filter])
    .map((filter) => counted(filter, { ...conditions, [filter]: undefined }));
  if (removals.length === 0) return sql`null`;
  return sql`(
    select json_build_object('filter', value, 'count', count)
    from (${sql.join(removals, sql` union all `)}) as removals order by count desc, value limit 1
  )`;
}

const BESIDES_RADIUS = removableFilterSchema.exclude(["radiusKm"]).options;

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
