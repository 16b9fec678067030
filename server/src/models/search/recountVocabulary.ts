import { sql } from "kysely";
import type { Database } from "../../db/connection";

/**
 * Counts how often each word and label is listed, and forgets words that no longer are. Counting
 * at each write would make every listing of a "dress" wait on the same row.
 */
export async function recountVocabulary(db: Database): Promise<void> {
  await sql`
    with counted as materialized (
      select word collate "C" as stem, ndoc as uses from ts_stat('select terms from search_entries')
    ), forgotten as (
      delete from search_words where not exists (select from counted where stem = search_words.stem)
    )
    update search_words set uses = counted.uses from counted
    where counted.stem = search_words.stem and counted.uses <> search_words.uses`.execute(db);

  await sql`
    update search_labels set name = counted.name, uses = counted.uses
    from (
      select label_key, mode() within group (order by label) as name, count(*) as uses
      from items where status = 'live' group by label_key
    ) as counted
    where key = label_key
      and (search_labels.name, search_labels.uses) <> (counted.name, counted.uses)`.execute(db);
}
