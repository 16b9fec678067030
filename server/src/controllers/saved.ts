import type { savedItemEndpoints, savedSearchEndpoints } from "@outlend/shared/contracts/saved";
import {
  listSavedItemIds,
  listSavedItems,
  removeSavedItem,
  saveItem,
} from "../models/saved/savedItems";
import {
  listSavedSearches,
  removeSavedSearch,
  saveSearch,
  setSearchAlerts,
} from "../models/saved/savedSearches";
import type { Controllers } from "./controller";

export const savedItemControllers: Controllers<typeof savedItemEndpoints> = {
  list: (context, { caller, query }) => listSavedItems(context, caller, query),
  ids: async (context, { caller }) => ({ itemIds: await listSavedItemIds(context, caller.id) }),
  save: (context, { caller, params }) => saveItem(context, caller.id, params.id),
  remove: (context, { caller, params }) => removeSavedItem(context, caller.id, params.id),
};

export const savedSearchControllers: Controllers<typeof savedSearchEndpoints> = {
  list: async (context, { caller }) => ({
    results: await listSavedSearches(context, caller.id),
    nextCursor: null,
  }),
  save: (context, { caller, body }) => saveSearch(context, caller.id, body),
  update: (context, { caller, params, body }) =>
    setSearchAlerts(context, caller.id, params.id, body.alerts),
  remove: (context, { caller, params }) => removeSavedSearch(context, caller.id, params.id),
};
