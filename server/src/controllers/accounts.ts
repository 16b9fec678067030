import type { accountEndpoints } from "@outlend/shared/contracts/users";
import { deleteOwnAccount } from "../models/accounts/deleteOwnAccount";
import { getAccount } from "../models/accounts/getAccount";
import { updateAccount } from "../models/accounts/updateAccount";
import { deletionBlocker } from "../models/bookings/closeBookingsOfDeleted";
import type { Controllers } from "./controller";

export const accountControllers: Controllers<typeof accountEndpoints> = {
  get: (context, { caller }) => getAccount(context, caller.id),
  update: (context, { caller, body }) => updateAccount(context, caller.id, body),
  checkDeletion: async (context, { caller }) => ({
    blocker: await deletionBlocker(context, caller.id),
  }),
  delete: (context, { caller, body }) => deleteOwnAccount(context, caller.id, body.password),
};
