import type { ListedCampus, MapArea } from "@outlend/shared/contracts/campuses";
import type { Point } from "@outlend/shared/rules/distance";
import type { MapRegion } from "@/services/map";

/** About 12 km across. */
const NEIGHBOURHOOD_SPAN = { latSpan: 0.18, lngSpan: 0.13 };

/** The room that a pin needs, in points. */
const PIN = { width: 64, height: 34 };

export function regionAround({ lat, lng }: Point): MapRegion {
  return { lat, lng, ...NEIGHBOURHOOD_SPAN };
}

export function areaOf({ lat, lng, latSpan, lngSpan }: MapRegion): MapArea {
  const clamp = (degrees: number): number => Math.max(-90, Math.min(90, degrees));
  const wrap = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);
  return {
    south: clamp(lat - latSpan / 2),
    north: clamp(lat + latSpan / 2),
    west: wrap(lng - lngSpan / 2),
    east: wrap(lng + lngSpan / 2),
  };
}

/** Those whose pin would cover no earlier one. Zooming in makes room for the rest. */
export function withRoomForPin(
  campuses: ListedCampus[],
  region: MapRegion,
  mapWidth: number,
): ListedCampus[] {
  const lngPerPoint = region.lngSpan / mapWidth;
  const latPerPoint = lngPerPoint * Math.cos((region.lat * Math.PI) / 180);
  const placed: ListedCampus[] = [];
  for (const campus of campuses) {
    const overlaps = placed.some(
      (other) =>
        Math.abs(other.lng - campus.lng) < PIN.width * lngPerPoint &&
        Math.abs(other.lat - campus.lat) < PIN.height * latPerPoint,
    );
    if (!overlaps) placed.push(campus);
  }
  return placed;
}
