import { sql } from "kysely";
import type { Database } from "../../db/connection";

/** The rows of one tally agree on these. */
const VALUES = sql`event_types, size, colour, label_key`;

/** The values are compared as arrays, in which one null equals another. */
async function foldTalliesBy(db: Database, facets: string): Promise<void> {
  await sql`
    with removed as (
      delete from search_tallies
      where facets = ${facets} and array[${VALUES}] in (
        select array[${VALUES}] from search_tallies where facets = ${facets} and not folded
      )
      returning *
    ), by_price as (
      select ${VALUES}, price, sum(sign) as entries
      from removed, unnest(prices_minor) as price
      group by ${VALUES}, price
    )
    insert into search_tallies (facets, ${VALUES}, sign, prices_minor, folded)
    select ${facets}, ${VALUES}, sign(entries), array_agg(price order by price), true
    from by_price, generate_series(1, abs(entries))
    group by ${VALUES}, sign(entries)`.execute(db);
}

/**
 * Replaces the rows of each changed tally with their sum, which changes no count. It takes one mix
 * of facets at a time, to keep each statement short.
 */
export async function foldTallies(db: Database): Promise<void> {
  const changed = await db
    .selectFrom("searchTallies")
    .select("facets")
    .distinct()
    .where("folded", "=", false)
    .execute();
  for (const { facets } of changed) await foldTalliesBy(db, facets);
}
