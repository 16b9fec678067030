import type { RemovableFilter, SearchFilters } from "@outlend/shared/contracts/search";
import type { Point } from "@outlend/shared/rules/distance";
import { labelKey } from "@outlend/shared/rules/spelling";
import { sql, type RawBuilder } from "kysely";
import { entriesWithin } from "./area";
import type { TypedWord } from "./lookUpWords";
import { matchWords } from "./matchWords";
import type { Phrases } from "./readPhrases";
import { usuallyTrue } from "./usuallyTrue";

/** A test of a row of `search_entries`. Undefined stands for a filter that isn't set. */
export type Condition = RawBuilder<unknown> | undefined;
export type Conditions = Record<RemovableFilter | "lister", Condition>;

export function allOf(conditions: Condition[]): RawBuilder<boolean> {
  const set = conditions.filter((condition) => condition !== undefined);
  return set.length > 0 ? sql`(${sql.join(set, sql` and `)})` : sql`true`;
}

function oneOf(column: string, values: string[] = []): Condition {
  return values.length > 0 ? sql`${sql.ref(column)} = any (${values})` : undefined;
}

const priceAtMost = (minor: number): Condition => sql`price_minor <= ${minor}`;

/** Leaves out listers who are suspended, or on either side of a block with the viewer. */
export function listerIsShownTo(viewerId: string): RawBuilder<boolean> {
  return usuallyTrue(sql`lister_id not in (
    select id from users where suspended
    union all select blocked_id from blocked_users where blocker_id = ${viewerId}
    union all select blocker_id from blocked_users where blocked_id = ${viewerId}
  )`);
}

/** A subquery for an entry's blocks on the days asked for. */
export function clashingBlocks({ from, to }: SearchFilters): RawBuilder<unknown> | undefined {
  if (!from && !to) return undefined;
  return sql`select from blocks where blocks.item_id = search_entries.item_id
    and start_date <= ${to ?? from} and end_date >= ${from ?? to}`;
}

export function textCondition(phrases: Phrases, words: TypedWord[]): Condition {
  const { sizes, maxPriceMinor, text } = phrases;
  const parts = [
    words.length > 0 ? sql`terms @@ ${matchWords(words)}::tsquery` : undefined,
    sizes ? sql`size = any (${sizes})` : undefined,
    maxPriceMinor === null ? undefined : priceAtMost(maxPriceMinor),
  ];
  if (parts.some(Boolean)) return allOf(parts);
  // Punctuation alone matches nothing.
  return text ? sql`false` : undefined;
}

export function filterConditions(
  filters: SearchFilters,
  origin: Point | null,
): Omit<Conditions, "q" | "lister"> {
  const { eventType = [], radiusKm, maxPriceMinor } = filters;
  const events = eventType.map((event) => `%,${event},%`);
  // Punctuation alone has no key, and mustn't match the items that have no label.
  const labels = filters.label?.filter(Boolean).map((label) => labelKey(label) || label);
  const clashes = clashingBlocks(filters);
  return {
    eventType: events.length > 0 ? sql`event_types like any (${events})` : undefined,
    size: oneOf("size", filters.size),
    colour: oneOf("colour", filters.colour),
    label: oneOf("label_key", labels),
    campusId: oneOf("campus_id", filters.campusId),
    maxPriceMinor: maxPriceMinor === undefined ? undefined : priceAtMost(maxPriceMinor),
    radiusKm: origin && radiusKm ? entriesWithin(origin, radiusKm) : undefined,
    dates: clashes && sql`not exists (${clashes})`,
  };
}
