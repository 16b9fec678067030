import type { safetyEndpoints } from "@outlend/shared/contracts/safety";
import { blockUser } from "../models/safety/blockUser";
import { fileReport } from "../models/safety/fileReport";
import { listBlockedUsers } from "../models/safety/listBlockedUsers";
import { listContacts } from "../models/safety/listContacts";
import { unblockUser } from "../models/safety/unblockUser";
import type { Controllers } from "./controller";

export const safetyControllers: Controllers<typeof safetyEndpoints> = {
  report: (context, { caller, body }) => fileReport(context, caller.id, body),
  listContacts: (context, { caller, query }) => listContacts(context, caller.id, query),
  listBlocked: (context, { caller, query }) => listBlockedUsers(context, caller.id, query),
  block: (context, { caller, params }) => blockUser(context, caller.id, params.id),
  unblock: (context, { caller, params }) => unblockUser(context, caller.id, params.id),
};
