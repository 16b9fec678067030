import { idSchema } from "@outlend/shared/contracts/common";
import type { ResultsQuery } from "@outlend/shared/contracts/search";
import type { Point } from "@outlend/shared/rules/distance";
import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import { readCursor } from "../../db/paging";
import { distanceFrom, withinRadius } from "./area";
import { allOf, type Condition } from "./conditions";

// These bound the walk in `searchItems.ts`. They change how long a page takes, never what is on it.
const PLACES_WALKED = 500;
export const SHORTEST_WALK = 750;

/** A longer walk leaves fewer matches to sort if it fails. The best length grows as the square root. */
function walkLength(factor: number): RawBuilder<number> {
  return sql`greatest(${sql.lit(SHORTEST_WALK)}, ${sql.lit(factor)} * sqrt(estimated_entries()))`;
}

const WALK_OF_MARKET = walkLength(8);
/** Shorter, since it spends nothing on entries outside the radius. */
const WALK_OUTWARDS = walkLength(2.5);

interface SortedRow {
  id: string;
  ageRank: number;
  pricePerDayMinor: number;
  placeId: string;
}

export interface SortOrder {
  /** What entries are sorted by. It ends in the item's id, so that no two tie. */
  keys: RawBuilder<unknown>;
  afterCursor: Condition;
  /** A query for a walk's worth of entries after the cursor, in order and with none left out. */
  nextEntries: RawBuilder<unknown>;
  /** What the cursor holds when a page ends at this row. */
  positionOf(row: SortedRow): unknown;
}

/** An order that one index of `search_entries` already has. */
function indexedOrder(
  keys: RawBuilder<unknown>,
  position: unknown[] | undefined,
): Omit<SortOrder, "positionOf"> {
  const afterCursor = position && sql`(${keys}) > (${sql.join(position)})`;
  const nextEntries = sql`select * from search_entries where ${allOf([afterCursor])}
    order by ${keys} limit ${WALK_OF_MARKET}`;
  return { keys, afterCursor, nextEntries };
}

const newestPosition = z.tuple([z.int(), idSchema]);

function newestFirst({ cursor }: ResultsQuery): SortOrder {
  return {
    ...indexedOrder(sql`age_rank, item_id`, readCursor(cursor, newestPosition)),
    positionOf: (row) => [row.ageRank, row.id],
  };
}

const cheapestPosition = z.tuple([z.int32(), z.int(), idSchema]);

function cheapestFirst({ cursor }: ResultsQuery): SortOrder {
  return {
    ...indexedOrder(sql`price_minor, age_rank, item_id`, readCursor(cursor, cheapestPosition)),
    positionOf: (row) => [row.pricePerDayMinor, row.ageRank, row.id],
  };
}

/**
 * The nearest places, from the one where the last page ended. The index can sort by distance alone,
 * so it gives every place that ties, and the outer query puts those in order.
 */
function nextPlaces(origin: Point, radiusKm?: number, lastPlaceId?: string): RawBuilder<Point> {
  const distance = distanceFrom(origin);
  const notPassed = lastPlaceId
    ? sql`${distance} >= (select ${distance} from search_places where id = ${lastPlaceId})`
    : undefined;
  const inRadius = radiusKm ? withinRadius(origin, radiusKm) : undefined;
  return sql`
    select lat, lng from (
      select *, ${distance} as distance from search_places where ${allOf([notPassed])}
      order by distance fetch first ${sql.lit(PLACES_WALKED)} rows with ties
    ) as nearest
    where ${allOf([inRadius])} order by distance, lat, lng`;
}

/** It names the place by a random id, so a cursor gives away neither a point nor a distance. */
const nearestPosition = z.tuple([idSchema, z.int(), idSchema]);

/** Place by place outwards, and the newest first at each. */
function nearestFirst({ cursor, radiusKm }: ResultsQuery, origin: Point): SortOrder {
  const distance = distanceFrom(origin);
  const keys = sql`${distance}, lat, lng, age_rank, item_id`;

  const position = readCursor(cursor, nearestPosition);
  const [placeId, ageRank, itemId] = position ?? [];
  const cursorKeys = sql`select ${distance}, lat, lng, ${ageRank}::bigint, ${itemId}::uuid
    from search_places where id = ${placeId}`;
  const afterCursor = position && sql`(${keys}) > (${cursorKeys})`;

  // A lateral join takes the places in turn. An `order by` around it would read them all first.
  const nextEntries = sql`
    select entries.* from (${nextPlaces(origin, radiusKm, placeId)}) as place, lateral (
      select * from search_entries
      where lat = place.lat and lng = place.lng and ${allOf([afterCursor])}
      order by age_rank, item_id
    ) as entries
    limit ${WALK_OUTWARDS}`;
  return {
    keys,
    afterCursor,
    nextEntries,
    positionOf: (row) => [row.placeId, row.ageRank, row.id],
  };
}

export function sortOrder(query: ResultsQuery, origin: Point | null): SortOrder {
  if (query.sort === "price") return cheapestFirst(query);
  return query.sort === "nearest" && origin ? nearestFirst(query, origin) : newestFirst(query);
}
