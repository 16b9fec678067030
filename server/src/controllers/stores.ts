import type { friendEndpoints, storeEndpoints } from "@outlend/shared/contracts/stores";
import { addFriend } from "../models/stores/addFriend";
import { getOwnStore } from "../models/stores/getOwnStore";
import { getPublicStore } from "../models/stores/getPublicStore";
import { listStoreItems } from "../models/stores/listStoreItems";
import { removeFriend } from "../models/stores/removeFriend";
import { saveStore } from "../models/stores/saveStore";
import { updateFriend } from "../models/stores/updateFriend";
import type { Controllers } from "./controller";

export const storeControllers: Controllers<typeof storeEndpoints> = {
  mine: (context, { caller }) => getOwnStore(context, caller.id),
  save: (context, { caller, body }) => saveStore(context, caller.id, body),
  get: (context, { caller, params }) => getPublicStore(context, caller.id, params.id),
  items: (context, { caller, params, query }) => listStoreItems(context, caller, params.id, query),
};

export const friendControllers: Controllers<typeof friendEndpoints> = {
  add: (context, { caller, body }) => addFriend(context, caller.id, body),
  update: (context, { caller, params, body }) => updateFriend(context, caller.id, params.id, body),
  remove: (context, { caller, params }) => removeFriend(context, caller.id, params.id),
};
