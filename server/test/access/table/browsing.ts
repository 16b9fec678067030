import { randomUUID } from "node:crypto";
import { saveItem } from "../../../src/models/saved/savedItems";
import { saveSearch } from "../../../src/models/saved/savedSearches";
import { anItem } from "../../builders/items";
import { about, ANYONE, having, own, row, STUDENTS } from "./access";

export const POINT = { lat: -33.918273, lng: 151.230964 };

const filtersFor = (owner) => ({
  q: "velvet",
  eventType: ["formal"],
  size: ["10"],
  colour: ["red"],
  label: ["Kookai"],
  campusId: [owner.store.campusId],
  radiusKm: 10,
  from: "2035-07-10",
  to: "2035-07-12",
  maxPriceMinor: 2000,
});

const searchFor = (owner) => ({
  name: "Red formal",
  filters: filtersFor(owner),
  sort: "nearest",
  originCampusId: owner.store.campusId,
  alerts: true,
});

/** Has no digits, which could be taken for a phone number. */
const aCampusName = () => `${randomUUID().replace(/[^a-f]/g, "o")} College`;

export const aSuggestionNear = (owner) => ({
  name: aCampusName(),
  kind: "school",
  locality: "Coogee",
  nearestCampusId: owner.store.campusId,
});

export const anOwnItem = ({ server, owner }) => anItem(server, owner);
const aSavedSearch = ({ server, owner }) => saveSearch(server, owner.id, searchFor(owner));

async function aSavedItem(scene) {
  const item = await anOwnItem(scene);
  await saveItem(scene.server, scene.owner.id, item.id);
  return item;
}

async function aSearchThatFinds(scene) {
  await anOwnItem(scene);
  return { query: { ...filtersFor(scene.owner), ...POINT } };
}

export const BROWSING_ROUTES = {
  "GET /campuses": row(ANYONE, { query: { q: "campus", ...POINT } }),
  "GET /campuses/map": row(ANYONE, { query: { south: -34, north: -33, west: 151, east: 152 } }),
  "POST /campuses": row({ ...ANYONE, suspended: "suspended" }, ({ owner }) => ({
    body: aSuggestionNear(owner),
  })),

  "GET /items": row(STUDENTS, aSearchThatFinds),
  "GET /items/facets": row(STUDENTS, aSearchThatFinds),
  "GET /items/alternatives": row(STUDENTS, aSearchThatFinds),
  "GET /labels": row(STUDENTS, { query: { q: "koo" } }),

  "GET /me/saved-items": row(STUDENTS, having(aSavedItem, { query: POINT })),
  "GET /me/saved-item-ids": row(STUDENTS, having(aSavedItem)),
  "PUT /me/saved-items/:id": row(STUDENTS, about(anOwnItem)),
  "DELETE /me/saved-items/:id": row(STUDENTS, about(aSavedItem)),
  "GET /me/saved-searches": row(STUDENTS, having(aSavedSearch)),
  "POST /me/saved-searches": row(STUDENTS, ({ owner }) => ({ body: searchFor(owner) })),
  "PATCH /me/saved-searches/:id": row(
    own(STUDENTS),
    about(aSavedSearch, { body: { alerts: false } }),
  ),
  "DELETE /me/saved-searches/:id": row(own(STUDENTS), about(aSavedSearch)),
};
