import type { Page } from "@outlend/shared/contracts/common";
import type { Label } from "@outlend/shared/contracts/search";
import { labelKey } from "@outlend/shared/rules/spelling";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { listerNotHiddenFrom } from "./conditions";
import { WELL_KNOWN_LABELS } from "./wellKnownLabels";

/** A label's `key` holds the typed text, or is spelt much like it. */
export function labelMatches(typed: string): RawBuilder<boolean> {
  const key = labelKey(typed);
  return key ? sql`(key like ${`%${key}%`} or key % ${key})` : sql`true`;
}

export function toLabel(key: string, listedName: string): Label {
  return { value: key, name: WELL_KNOWN_LABELS.get(key) ?? listedName };
}

/** Labels on show, then well-known ones. `offset 0` checks only the likeliest for items. */
export async function suggestLabels(
  { db }: Context,
  viewerId: string,
  { q, limit }: { q: string; limit: number },
): Promise<Page<Label>> {
  const typed = labelKey(q);
  const likeliestFirst = sql`starts_with(key, ${typed}) desc, strpos(key, ${typed}) > 0 desc, uses desc, key`;
  const { rows } = await sql<{ key: string; name: string }>`
    with listed as (
      select * from (
        select key, name, uses from search_labels where ${labelMatches(q)}
        order by ${likeliestFirst} offset 0
      ) as labels
      where exists (
        select from search_entries
        where label_key = key and ${listerNotHiddenFrom(viewerId)} offset 0
      ) limit ${limit}
    ), well_known as (
      select key, key as name, -rank as uses
      from unnest(${[...WELL_KNOWN_LABELS.keys()]}::text[]) with ordinality as labels (key, rank)
      where ${labelMatches(q)} and key not in (select key from listed)
    )
    select key, name from (table listed union all table well_known) as labels
    order by ${likeliestFirst} limit ${limit}`.execute(db);
  return { results: rows.map(({ key, name }) => toLabel(key, name)), nextCursor: null };
}
