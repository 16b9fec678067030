import { randomUUID } from "node:crypto";
import { aPublicUser, MY_CAMPUS } from "./accounts";
import { aPhoto } from "./photos";

export const anItemSummary = (overrides = {}) => ({
  id: randomUUID(),
  title: "Velvet mini",
  label: "Kookai",
  size: "10",
  colour: "red",
  eventTypes: ["formal"],
  pricePerDayMinor: 750,
  currency: "AUD",
  coverUrl: aPhoto().gridUrl,
  campusId: MY_CAMPUS.id,
  campusName: MY_CAMPUS.shortName,
  campusKind: MY_CAMPUS.kind,
  distanceKm: 1.5,
  ...overrides,
});

export const anItem = (overrides = {}) => ({
  ...anItemSummary(),
  description: "Worn once. True to size.",
  careNote: "",
  depositMinor: 4000,
  photos: [aPhoto().url],
  status: "live",
  campus: MY_CAMPUS,
  storeId: randomUUID(),
  storeName: "The Spare Rail",
  lister: aPublicUser(),
  today: "2035-06-01",
  blocks: [],
  createdAt: "2035-05-01T00:00:00.000Z",
  ...overrides,
});
