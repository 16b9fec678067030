import type { RemovableFilter, SearchFilters } from "@outlend/shared/contracts/search";
import type { Point } from "@outlend/shared/rules/distance";
import { labelKey } from "@outlend/shared/rules/spelling";
import { sql, type RawBuilder } from "kysely";
import { entriesWithin, inCellsAround } from "./area";
import type { TypedWord } from "./lookUpWords";
import { matchWords } from "./matchWords";
import type { Phrases } from "./readPhrases";
import { usuallyTrue } from "./plannerHints";

/** A test of a row of `search_entries`. Undefined stands for a filter that isn't set. */
export type Condition = RawBuilder<unknown> | undefined;
export type Conditions = Record<RemovableFilter | "lister", Condition>;

export function allOf(conditions: Condition[]): RawBuilder<boolean> {
  const set = conditions.filter((condition) => condition !== undefined);
  return set.length > 0 ? sql`(${sql.join(set, sql` and `)})` : sql`true`;
}

export function allExcept(
  conditions: Conditions,
  names: readonly (keyof Conditions)[],
): RawBuilder<boolean> {
  const kept = Object.entries(conditions).filter(
    ([name]) => !names.some((other) => other === name),
  );
  return allOf(kept.map(([, condition]) => condition));
}

function oneOf(column: string, values: string[] = []): Condition {
  return values.length > 0 ? sql`${sql.ref(column)} = any (${values})` : undefined;
}

const priceAtMost = (minor: number): Condition => sql`price_minor <= ${minor}`;

export function listerNotHiddenFrom(viewerId: string): RawBuilder<boolean> {
  return usuallyTrue(sql`lister_id not in (select listers_hidden_from(${viewerId}))`);
}

/** A test of a row of `blocks`: that it falls on any of the days asked for. */
export function blockClashes({ from, to }: SearchFilters): RawBuilder<boolean> | undefined {
  if (!from && !to) return undefined;
  return sql`start_date <= ${to ?? from} and end_date >= ${from ?? to}`;
}

/** A query for an entry's blocks on those days. */
export function clashingBlocks(filters: SearchFilters): RawBuilder<unknown> | undefined {
  const clashes = blockClashes(filters);
  return (
    clashes && sql`select from blocks where blocks.item_id = search_entries.item_id and ${clashes}`
  );
}

export function textCondition(phrases: Phrases, words: TypedWord[]): Condition {
  const { sizes, maxPriceMinor, text } = phrases;
  // It names a size that doesn't exist, such as "size 99".
  if (sizes?.length === 0) return sql`false`;
  const sizeTerms = sizes ? [sizes.map((size) => `'size:${size}'`).join(" | ")] : [];
  const parts = [
    // Given one tsquery a word, the index leaps from match to match of the rarest.
    ...[...sizeTerms, ...matchWords(words)].map((need) => sql`terms @@ ${need}::tsquery`),
    maxPriceMinor === null ? undefined : priceAtMost(maxPriceMinor),
  ];
  if (parts.some(Boolean)) return allOf(parts);
  // Punctuation alone matches nothing.
  return text ? sql`false` : undefined;
}

export function radiusCondition({ radiusKm, q }: SearchFilters, origin: Point | null): Condition {
  if (!origin || !radiusKm) return undefined;
  return allOf([entriesWithin(origin, radiusKm), q ? inCellsAround(origin, radiusKm) : undefined]);
}

export function filterConditions(
  filters: SearchFilters,
): Omit<Conditions, "radiusKm" | "q" | "lister"> {
  const { eventType = [], maxPriceMinor } = filters;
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
    dates: clashes && sql`not exists (${clashes})`,
  };
}
