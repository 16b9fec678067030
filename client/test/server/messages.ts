import { conversationEndpoints } from "@outlend/shared/contracts/messages";
import { randomUUID } from "node:crypto";
import { aPublicUser, MY_CAMPUS, MY_ID } from "./accounts";
import { aPhoto } from "./photos";

export const CONVERSATION_ID = randomUUID();
export const ZOE = aPublicUser();

/** From Zoe, just now. */
export const aMessage = (overrides = {}) => ({
  id: randomUUID(),
  conversationId: CONVERSATION_ID,
  position: 1,
  senderId: ZOE.id,
  clientId: null,
  body: "It's a true 10.",
  photoUrl: null,
  flagged: false,
  hidden: false,
  createdAt: new Date().toISOString(),
  ...overrides,
});

/** With Zoe, about her dress. */
export const aConversation = (overrides = {}) => ({
  id: CONVERSATION_ID,
  itemId: randomUUID(),
  participantIds: [MY_ID, ZOE.id],
  role: "borrower",
  other: ZOE,
  storeName: "The Spare Rail",
  item: {
    title: "Puff-sleeve midi",
    coverUrl: aPhoto().gridUrl,
    pricePerDayMinor: 1800,
    currency: "AUD",
    live: true,
    campus: MY_CAMPUS,
  },
  booking: null,
  lastMessage: null,
  lastMessageAt: null,
  unreadCount: 0,
  otherReadPosition: 0,
  firstMessagesLeft: null,
  closed: null,
  ...overrides,
});

export const messageAnswers = () => [
  [conversationEndpoints.unread, { count: 0 }],
  [conversationEndpoints.list, { results: [], nextCursor: null }],
  [conversationEndpoints.start, aConversation()],
  [conversationEndpoints.startForBooking, aConversation()],
  [conversationEndpoints.get, aConversation()],
  [conversationEndpoints.messages, { results: [], nextCursor: null }],
];
