import type { notificationEndpoints } from "@outlend/shared/contracts/notifications";
import { getChoices, setChoices } from "../models/notifications/choices";
import { listInbox } from "../models/notifications/listInbox";
import { registerDevice } from "../models/notifications/registerDevice";
import { countUnread, markEntryRead, markInboxRead } from "../models/notifications/unread";
import type { Controllers } from "./controller";

export const notificationControllers: Controllers<typeof notificationEndpoints> = {
  list: (context, { caller, query }) => listInbox(context, caller.id, query),
  countUnread: (context, { caller }) => countUnread(context, caller.id),
  readAll: (context, { caller }) => markInboxRead(context, caller.id),
  read: (context, { caller, params }) => markEntryRead(context, caller.id, params.id),
  getChoices: (context, { caller }) => getChoices(context, caller.id),
  setChoices: (context, { caller, body }) => setChoices(context, caller.id, body),
  registerDevice: (context, { caller, body }) => registerDevice(context, caller.signInId, body),
};
