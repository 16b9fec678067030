import { EARTH_RADIUS_KM, type Point } from "@outlend/shared/rules/distance";
import { sql, type RawBuilder } from "kysely";
import { usuallyTrue } from "./plannerHints";

const RADIANS_A_DEGREE = Math.PI / 180;
/** As in each entry's `cell:` term. */
const CELLS_A_DEGREE = 10;
const MOST_CELLS = 40;

type Box = Record<"south" | "north" | "west" | "east", number>;

/** The straight line through the unit sphere that spans this distance on the ground. */
const chord = (km: number): number => 2 * Math.sin(km / EARTH_RADIUS_KM / 2);

/** Rounded, because PostgreSQL refuses to multiply a number that is all but zero. */
function globePoint({ lat, lng }: Point): RawBuilder<unknown> {
  return sql`globe_point(${lat.toFixed(9)}, ${lng.toFixed(9)})`;
}

/** Sorts rows by how far their `point` is from the origin. */
export function distanceFrom(origin: Point): RawBuilder<number> {
  return sql<number>`point <-> ${globePoint(origin)}`;
}

export function withinRadius(origin: Point, km: number): RawBuilder<boolean> {
  return sql<boolean>`${distanceFrom(origin)} <= ${chord(km)}`;
}

function boxAround({ lat, lng }: Point, km: number): Box {
  const latSpan = km / EARTH_RADIUS_KM / RADIANS_A_DEGREE;
  const lngSpan = latSpan / Math.cos(Math.min(90, Math.abs(lat) + latSpan) * RADIANS_A_DEGREE);
  const wrapsAround = Math.abs(lng) + lngSpan > 180;
  const [west, east] = wrapsAround ? [-180, 180] : [lng - lngSpan, lng + lngSpan];
  return { south: lat - latSpan, north: lat + latSpan, west, east };
}

/** The radius, with a box around it for the index of `search_entries`. */
export function entriesWithin(origin: Point, km: number): RawBuilder<boolean> {
  const { south, north, west, east } = boxAround(origin, km);
  return sql<boolean>`lat between ${south} and ${north}
    and lng between ${west} and ${east} and ${usuallyTrue(withinRadius(origin, km))}`;
}

function cellsBetween(from: number, to: number): number[] {
  const [first, last] = [Math.floor(from * CELLS_A_DEGREE), Math.floor(to * CELLS_A_DEGREE)];
  return Array.from({ length: last - first + 1 }, (_, step) => first + step);
}

/**
 * True of every entry in the radius. It lets the text index skip the rest of the country's dresses,
 * unless the cells are so many that checking them costs more.
 */
export function inCellsAround(origin: Point, km: number): RawBuilder<boolean> | undefined {
  const { south, north, west, east } = boxAround(origin, km);
  const [rows, columns] = [cellsBetween(south, north), cellsBetween(west, east)];
  if (rows.length * columns.length > MOST_CELLS) return undefined;
  const cells = rows.flatMap((row) => columns.map((column) => `'cell:${row},${column}'`));
  return sql<boolean>`terms @@ ${cells.join(" | ")}::tsquery`;
}
