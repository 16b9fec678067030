import { EARTH_RADIUS_KM, type Point } from "@outlend/shared/rules/distance";
import { sql, type RawBuilder } from "kysely";
import { usuallyTrue } from "./usuallyTrue";

const RADIANS_A_DEGREE = Math.PI / 180;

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

/** The radius, with a box around it for the index of `search_entries`. */
export function entriesWithin(origin: Point, km: number): RawBuilder<boolean> {
  const { lat, lng } = origin;
  const latSpan = km / EARTH_RADIUS_KM / RADIANS_A_DEGREE;
  const lngSpan = latSpan / Math.cos(Math.min(90, Math.abs(lat) + latSpan) * RADIANS_A_DEGREE);
  const wrapsAround = Math.abs(lng) + lngSpan > 180;
  const [west, east] = wrapsAround ? [-180, 180] : [lng - lngSpan, lng + lngSpan];
  return sql<boolean>`lat between ${lat - latSpan} and ${lat + latSpan}
    and lng between ${west} and ${east} and ${usuallyTrue(withinRadius(origin, km))}`;
}
