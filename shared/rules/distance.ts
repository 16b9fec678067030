export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance, by the haversine formula. */
export function kilometresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function roundToHalfKm(km: number): number {
  return Math.round(km * 2) / 2;
}

export function describeDistance(km: number): string {
  const rounded = roundToHalfKm(km);
  return rounded === 0 ? "Under 0.5 km" : `${rounded} km`;
}

/**
 * Snaps a lister's area to a grid of about 1 km before it is stored. Rounding distances is not
 * enough, because a few of them taken from different places give the exact point away.
 */
export function snapToGrid({ lat, lng }: Point): Point {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}
