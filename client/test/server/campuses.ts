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
