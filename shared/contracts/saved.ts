import { z } from "zod";
import { campusSchema } from "./campuses";
import { idParams, idSchema, pageOf, pageQuery, timestampSchema, typedText } from "./common";
import type { Endpoints } from "./endpoint";
import { itemSummarySchema, originQuery } from "./items";
import { searchFiltersSchema, sortSchema } from "./search";

export const MAX_SAVED_ITEMS = 500;
export const MAX_SAVED_SEARCHES = 20;
export const MAX_SEARCH_NAME_LENGTH = 80;

export const savedItemSchema = itemSummarySchema.extend({
  /** False while its lister has it paused. */
  available: z.boolean(),
});
export type SavedItem = z.infer<typeof savedItemSchema>;

export const savedItemEndpoints = {
  list: {
    method: "get",
    path: "/me/saved-items",
    summary: "List your saved outfits, latest first",
    query: pageQuery.extend(originQuery.shape),
    response: pageOf(savedItemSchema),
  },
  ids: {
    method: "get",
    path: "/me/saved-item-ids",
    summary: "Read the ids of all your saved outfits",
    response: z.object({ itemIds: z.array(idSchema) }),
  },
  save: { method: "put", path: "/me/saved-items/:id", summary: "Save an outfit", params: idParams },
  remove: {
    method: "delete",
    path: "/me/saved-items/:id",
    summary: "Remove a saved outfit",
    params: idParams,
  },
} as const satisfies Endpoints;

/** It holds no coordinates: where a searcher is, is never stored. */
export const newSavedSearchSchema = z.object({
  name: typedText(MAX_SEARCH_NAME_LENGTH).min(1, "Give this search a name."),
  filters: searchFiltersSchema,
  sort: sortSchema.default("nearest"),
  /** The campus to measure from. With none, alerts measure from the student's own campus. */
  originCampusId: idSchema.nullable().default(null),
  /** Whether to be told of new matches, at most once a day. */
  alerts: z.boolean().default(true),
});
export type NewSavedSearch = z.output<typeof newSavedSearchSchema>;

export const savedSearchSchema = z.object({
  id: idSchema,
  name: z.string(),
  filters: searchFiltersSchema,
  sort: sortSchema,
  originCampus: campusSchema.nullable(),
  /** The campuses that `filters.campusId` names. */
  campuses: z.array(campusSchema),
  alerts: z.boolean(),
  createdAt: timestampSchema,
});
export type SavedSearch = z.output<typeof savedSearchSchema>;

export const savedSearchEndpoints = {
  list: {
    method: "get",
    path: "/me/saved-searches",
    summary: "List all your saved searches, latest first",
    response: pageOf(savedSearchSchema),
  },
  save: {
    method: "post",
    path: "/me/saved-searches",
    summary: "Save a search. Saving the same one again replaces it.",
    body: newSavedSearchSchema,
    response: savedSearchSchema,
    status: 201,
  },
  update: {
    method: "patch",
    path: "/me/saved-searches/:id",
    summary: "Turn a saved search's alerts on or off",
    params: idParams,
    body: z.object({ alerts: z.boolean() }),
    response: savedSearchSchema,
  },
  remove: {
    method: "delete",
    path: "/me/saved-searches/:id",
    summary: "Remove a saved search",
    params: idParams,
  },
} as const satisfies Endpoints;
