import type { conversationEndpoints } from "@outlend/shared/contracts/messages";
import { countUnreadMessages } from "../models/messages/countUnreadMessages";
import { listMessages } from "../models/messages/listMessages";
import { getConversation, listConversations } from "../models/messages/readConversations";
import { askAboutItem, openBookingConversation } from "../models/messages/startConversation";
import type { Controllers } from "./controller";

export const conversationControllers: Controllers<typeof conversationEndpoints> = {
  list: (context, { caller, query }) => listConversations(context, caller.id, query),
  unread: (context, { caller }) => countUnreadMessages(context, caller.id),
  start: (context, { caller, body }) => askAboutItem(context, caller.id, body.itemId),
  startForBooking: (context, { caller, params }) =>
    openBookingConversation(context, caller.id, params.id),
  get: (context, { caller, params }) => getConversation(context, caller.id, params.id),
  messages: (context, { caller, params, query }) =>
    listMessages(context, caller.id, params.id, query),
};
