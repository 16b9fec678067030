import type { itemEndpoints } from "@outlend/shared/contracts/items";
import type { listingEndpoints } from "@outlend/shared/contracts/listings";
import { createItem } from "../models/items/createItem";
import { getItem } from "../models/items/getItem";
import { getListing, listListings } from "../models/items/ownListings";
import { removeItem } from "../models/items/removeItem";
import { updateItem } from "../models/items/updateItem";
import type { Controllers } from "./controller";

export const itemControllers: Controllers<typeof itemEndpoints> = {
  get: (context, { caller, params, query }) => getItem(context, caller, params.id, query),
};

export const listingControllers: Controllers<typeof listingEndpoints> = {
  create: (context, { caller, body }) => createItem(context, caller.id, body),
  update: (context, { caller, params, body }) => updateItem(context, caller.id, params.id, body),
  remove: (context, { caller, params }) => removeItem(context, caller.id, params.id),
  list: (context, { caller, query }) => listListings(context, caller.id, query),
  get: (context, { caller, params }) => getListing(context, caller.id, params.id),
};
