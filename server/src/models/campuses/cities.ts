import { kilometresBetween, type Point } from "@outlend/shared/rules/distance";

const CITIES = [
  { name: "Sydney", lat: -33.85, lng: 151.02, km: 45 },
  { name: "Melbourne", lat: -37.85, lng: 145.02, km: 50 },
  { name: "Brisbane", lat: -27.47, lng: 153.02, km: 35 },
  { name: "Perth", lat: -31.95, lng: 115.86, km: 50 },
  { name: "Adelaide", lat: -34.92, lng: 138.6, km: 40 },
  { name: "Canberra", lat: -35.3, lng: 149.11, km: 22 },
  { name: "Hobart", lat: -42.87, lng: 147.32, km: 20 },
  { name: "Darwin", lat: -12.44, lng: 130.9, km: 20 },
  { name: "Gold Coast", lat: -28.0, lng: 153.39, km: 26 },
  { name: "Sunshine Coast", lat: -26.63, lng: 153.05, km: 30 },
  { name: "Central Coast", lat: -33.36, lng: 151.4, km: 23 },
  { name: "Newcastle", lat: -32.94, lng: 151.7, km: 18 },
  { name: "Wollongong", lat: -34.43, lng: 150.87, km: 18 },
  { name: "Geelong", lat: -38.15, lng: 144.35, km: 15 },
  { name: "Ballarat", lat: -37.56, lng: 143.85, km: 10 },
  { name: "Bendigo", lat: -36.76, lng: 144.28, km: 10 },
  { name: "Launceston", lat: -41.44, lng: 147.14, km: 10 },
  { name: "Toowoomba", lat: -27.56, lng: 151.95, km: 12 },
  { name: "Townsville", lat: -19.29, lng: 146.76, km: 18 },
  { name: "Cairns", lat: -16.92, lng: 145.74, km: 20 },
];

/** Students name the city where lists name the suburb: "scotch college perth" is in Swanbourne. */
export function cityAround(point: Point): string {
  return CITIES.find((city) => kilometresBetween(city, point) <= city.km)?.name ?? "";
}
