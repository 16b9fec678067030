import type { Campus, MapArea } from "@outlend/shared/contracts/campuses";
import type { Point } from "@outlend/shared/rules/distance";
import type { MapRegion } from "@/services/map";

/** About 12 km across. */
const NEIGHBOURHOOD_SPAN = { latSpan: 0.18, lngSpan: 0.13 };

/** The share of the map's width and height that one pin with a count takes up. */
const PIN_WIDTH = 0.16;
const PIN_HEIGHT = 0.055;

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

/** Those with room to show a count without covering an earlier one. The rest are drawn as dots. */
export function withRoomForCount(campuses: Campus[], region: MapRegion): Campus[] {
  const placed: Campus[] = [];
  for (const campus of campuses) {
    const overlaps = placed.some(
      (other) =>
        Math.abs(other.lng - campus.lng) < region.lngSpan * PIN_WIDTH &&
        Math.abs(other.lat - campus.lat) < region.latSpan * PIN_HEIGHT,
    );
    if (!overlaps) placed.push(campus);
  }
  return placed;
}
