import { idSchema } from "@outlend/shared/contracts/common";
import type { ResultsQuery } from "@outlend/shared/contracts/search";
import type { Point } from "@outlend/shared/rules/distance";
import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import { readCursor } from "../../db/paging";
import { distanceFrom, withinRadius } from "./area";
import { allOf, type Condition } from "./conditions";

const PLACES_WALKED = 500;
export const SHORTEST_WALK = 750;

/** A longer walk leaves fewer matches to sort if it fails. The best length grows as the square root. */
function walkLength(factor: number): RawBuilder<number> {
  return sql`greatest(${sql.lit(SHORTEST_WALK)}, ${sql.lit(factor)} * sqrt(estimated_entries()))`;
}

export interface SortedRow {
  id: string;
  ageRank: number;
  pricePerDayMinor: number;
  placeId: string;
}

export interface SortOrder {
  /** What entries are sorted by. It ends in the item's id, so that no two tie. */
  keys: RawBuilder<unknown>;
  afterCursor: Condition;
  /** A subquery that reads the first entries after the cursor from an index, already in order. */
  inOrder: RawBuilder<unknown>;
  positionOf(row: SortedRow): unknown;
}

function indexedOrder(
  keys: RawBuilder<unknown>,
  position: unknown[] | undefined,
): Omit<SortOrder, "positionOf"> {
  const afterCursor = position && sql`(${keys}) > (${sql.join(position)})`;
  const inOrder = sql`select * from search_entries where ${allOf([afterCursor])}
    order by ${keys} limit ${walkLength(8)}`;
  return { keys, afterCursor, inOrder };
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

/** It names the place by a random id, so a cursor gives away neither a point nor a distance. */
const nearestPosition = z.tuple([idSchema, z.int(), idSchema]);

function nearestFirst({ cursor, radiusKm }: ResultsQuery, origin: Point): SortOrder {
  const distance = distanceFrom(origin);
  const placeKeys = sql`${distance}, lat, lng`;
  const keys = sql`${placeKeys}, age_rank, item_id`;

  const position = readCursor(cursor, nearestPosition);
  const [placeId, ageRank, itemId] = position ?? [];
  const lastPlace = sql`from search_places where id = ${placeId}`;
  const afterCursor =
    position &&
    sql`(${keys}) > (select ${placeKeys}, ${ageRank}::bigint, ${itemId}::uuid ${lastPlace})`;
  const notPassed = position && sql`${distance} >= (select ${distance} ${lastPlace})`;
  const inRadius = radiusKm ? withinRadius(origin, radiusKm) : undefined;

  // The index can sort by distance alone, so a second step breaks the ties between places. The walk
  // can be shorter than the others, since it never strays outside the radius.
  const inOrder = sql`
    select entries.* from (
      select lat, lng from (
        select *, ${distance} as distance from search_places where ${allOf([notPassed])}
        order by distance fetch first ${sql.lit(PLACES_WALKED)} rows with ties
      ) as nearest where ${allOf([inRadius])} order by distance, lat, lng
    ) as place, lateral (
      select * from search_entries
      where ${allOf([sql`lat = place.lat and lng = place.lng`, afterCursor])}
      order by age_rank, item_id
    ) as entries limit ${walkLength(2.5)}`;
  return { keys, afterCursor, inOrder, positionOf: (row) => [row.placeId, row.ageRank, row.id] };
}

export function sortOrder(query: ResultsQuery, origin: Point | null): SortOrder {
  if (query.sort === "price") return cheapestFirst(query);
  return query.sort === "nearest" && origin ? nearestFirst(query, origin) : newestFirst(query);
}
