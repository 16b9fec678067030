import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../db/connection";
import { listersHiddenFrom } from "./conditions";

const OPTIONS = sql`event_types, size, colour, label_key`;

/** The whole market's tallies, with rows that take off what is hidden from the viewer. */
export function talliesShownTo(viewerId: string): RawBuilder<unknown> {
  return sql`
    select ${OPTIONS}, entries from search_tallies
    union all
    select ${OPTIONS}, -count(*)::integer from search_entries
    where lister_id = any (array ${listersHiddenFrom(viewerId)})
    group by grouping sets ((event_types, size, colour), label_key)`;
}

/** Replaces each tally's rows with their sum. */
export async function foldTallies(db: Database): Promise<void> {
  await sql`
    with folded as (delete from search_tallies returning *)
    insert into search_tallies
    select ${OPTIONS}, sum(entries) from folded group by ${OPTIONS} having sum(entries) <> 0
  `.execute(db);
}
