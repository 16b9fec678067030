import type { Page } from "@outlend/shared/contracts/common";
import type { Label } from "@outlend/shared/contracts/search";
import { labelKey } from "@outlend/shared/rules/spelling";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { listerNotHiddenFrom } from "./conditions";
import { unmerged } from "./plannerHints";
import { WELL_KNOWN_LABELS } from "./wellKnownLabels";

/** A label's `key` holds the typed text, or is spelt much like it. */
export function labelMatches(typed: string): RawBuilder<boolean> {
  const key = labelKey(typed);
  return key ? sql`(key like ${`%${key}%`} or key % ${key})` : sql`true`;
}

export function toLabel(key: string, listedName: string): Label {
  return { value: key, name: WELL_KNOWN_LABELS.get(key) ?? listedName };
}

/** Labels on show, then well-known ones. */
export async function suggestLabels(
  { db }: Context,
  viewerId: string,
  { q, limit }: { q: string; limit: number },
): Promise<Page<Label>> {
  const typed = labelKey(q);
  const likeliestFirst = sql`starts_with(key, ${typed}) desc, strpos(key, ${typed}) > 0 desc, uses desc, key`;
  // Unmerged, so that labels are checked for an item in turn, and only until there are enough.
  const likeliest = unmerged(
    sql`select key, name, uses from search_labels where ${labelMatches(q)} order by ${likeliestFirst}`,
  );
  const itemsOnShow = unmerged(
    sql`select from search_entries where label_key = key and ${listerNotHiddenFrom(viewerId)}`,
  );
  const { rows } = await sql<{ key: string; name: string }>`
    with listed as (
      select * from ${likeliest} as labels where exists ${itemsOnShow} limit ${limit}
    ), well_known as (
      select key, key as name, -rank as uses
      from unnest(${[...WELL_KNOWN_LABELS.keys()]}::text[]) with ordinality as labels (key, rank)
      where ${labelMatches(q)} and key not in (select key from listed)
    )
    select key, name from (table listed union all table well_known) as labels
    order by ${likeliestFirst} limit ${limit}`.execute(db);
  return { results: rows.map(({ key, name }) => toLabel(key, name)), nextCursor: null };
}
