import { campusEndpoints } from "@outlend/shared/contracts/campuses";
import { randomUUID } from "node:crypto";

export const aCampus = (overrides = {}) => ({
  id: randomUUID(),
  name: "University of New South Wales - Kensington",
  shortName: "UNSW Kensington",
  kind: "university",
  locality: "Kensington",
  region: "NSW",
  lat: -33.917,
  lng: 151.231,
  timeZone: "Australia/Sydney",
  status: "approved",
  ...overrides,
});

/** A campus as the picker lists it. */
export const aListedCampus = (overrides = {}) =>
  aCampus({ outfitCount: 12, distanceKm: null, ...overrides });

export const campusPage = (...campuses) => ({
  results: campuses.map((campus) => aListedCampus(campus)),
  nextCursor: null,
});

export const campusAnswers = () => [
  [campusEndpoints.search, campusPage()],
  [campusEndpoints.onMap, campusPage()],
];
