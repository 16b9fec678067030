import { savedItemEndpoints, savedSearchEndpoints } from "@outlend/shared/contracts/saved";
import { searchEndpoints } from "@outlend/shared/contracts/search";
import { randomUUID } from "node:crypto";
import { aPage } from "./stores";

export const someFacets = (overrides = {}) => ({
  total: 0,
  eventType: [],
  size: [],
  colour: [],
  label: [],
  ...overrides,
});

export const aSavedSearch = (overrides = {}) => ({
  id: randomUUID(),
  name: "Formal · Size 10",
  filters: { eventType: ["formal"], size: ["10"], radiusKm: 10 },
  sort: "nearest",
  originCampus: null,
  campuses: [],
  alerts: true,
  createdAt: "2035-05-01T00:00:00.000Z",
  ...overrides,
});

export function searchAnswers() {
  const savedIds = new Set();
  return [
    [searchEndpoints.items, aPage()],
    [searchEndpoints.facets, someFacets()],
    [searchEndpoints.alternatives, { widerRadius: null, withoutFilter: null }],
    [savedItemEndpoints.list, aPage()],
    [savedItemEndpoints.ids, () => ({ itemIds: [...savedIds] })],
    [savedItemEndpoints.save, ({ params }) => savedIds.add(params.id)],
    [savedItemEndpoints.remove, ({ params }) => savedIds.delete(params.id)],
    [savedSearchEndpoints.list, aPage()],
  ];
}
