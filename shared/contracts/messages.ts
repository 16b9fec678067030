import { z } from "zod";
import { bookingStateSchema } from "./bookingViews";
import { campusSchema } from "./campuses";
import {
  dateSchema,
  idParams,
  idSchema,
  minorSchema,
  pageOf,
  pageQuery,
  timestampSchema,
  typedText,
} from "./common";
import type { Endpoints } from "./endpoint";
import { publicUserSchema } from "./users";

export const MAX_MESSAGE_LENGTH = 2000;
/** The texts that one person may send another, in all, before a reply or an accepted booking. */
export const FIRST_CONTACT_MESSAGES = 3;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Counts up by one within a conversation. Order by this, as times can be equal. */
  position: z.int(),
  senderId: idSchema,
  clientId: z.string().nullable(),
  body: z.string(),
  photoUrl: z.string().nullable(),
  flagged: z.boolean(),
  /** Taken down by a moderator, so it comes without its body and photo. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const clientIdSchema = typedText(100).min(1);

export const newMessageSchema = z
  .object({
    conversationId: idSchema,
    body: typedText(MAX_MESSAGE_LENGTH).default(""),
    /** The `url` that POST /photos gave. */
    photoUrl: typedText(1000).nullish(),
    /** Chosen by the sender. A message sent again with the same one is stored once. */
    clientId: clientIdSchema.nullish(),
  })
  .refine(({ body, photoUrl }) => body || photoUrl, {
    path: ["body"],
    message: "Write a message or add a photo.",
  });
export type NewMessage = z.output<typeof newMessageSchema>;

/** Without a position, everything so far has been read. */
export const readMarkSchema = z.object({
  conversationId: idSchema,
  position: z.int32().min(0).optional(),
});
export type ReadMark = z.output<typeof readMarkSchema>;

/** Why nobody can write. Someone who has been blocked is only told `unavailable`. */
export const closedReasonSchema = z.enum(["you_blocked", "unavailable", "suspended", "deleted"]);
export type ClosedReason = z.infer<typeof closedReasonSchema>;

/** A conversation as one of its two participants sees it. */
export const conversationSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  /** The borrower, then the lister. */
  participantIds: z.array(idSchema).length(2),
  role: z.enum(["borrower", "lister"]),
  other: publicUserSchema,
  storeName: z.string(),
  item: z.object({
    title: z.string(),
    coverUrl: z.string().nullable(),
    pricePerDayMinor: minorSchema,
    currency: z.string(),
    live: z.boolean(),
    campus: campusSchema.pick({ shortName: true, kind: true, locality: true }),
  }),
  /** The borrower's booking of the item that is under way, or else their latest. */
  booking: z
    .object({
      id: idSchema,
      state: bookingStateSchema,
      startDate: dateSchema,
      endDate: dateSchema,
      meetingPlace: z.string(),
    })
    .nullable(),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timestampSchema.nullable(),
  unreadCount: z.int(),
  otherReadPosition: z.int(),
  /** While the first-contact limit holds, how many more texts you may send. Otherwise null. */
  firstMessagesLeft: z.int().nullable(),
  closed: closedReasonSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const messagesQuery = pageQuery.extend({
  after: z
    .union(
      [idSchema, z.iso.datetime({ offset: true }).refine((time) => time >= "1900")],
      "Give a message's id or a timestamp.",
    )
    .optional(),
});
export type MessagesQuery = z.output<typeof messagesQuery>;

export const conversationEndpoints = {
  list: {
    method: "get",
    path: "/conversations",
    summary: "List your conversations, the latest first",
    query: pageQuery,
    response: pageOf(conversationSchema),
  },
  unread: {
    method: "get",
    path: "/conversations/unread",
    summary: "Count your unread messages",
    response: z.object({ count: z.int() }),
  },
  start: {
    method: "post",
    path: "/conversations",
    summary: "Open your conversation about an item, starting it if need be",
    body: z.object({ itemId: idSchema }),
    response: conversationSchema,
    status: 201,
  },
  startForBooking: {
    method: "post",
    path: "/bookings/:id/conversation",
    summary: "Open a booking's conversation, starting it if need be",
    params: idParams,
    response: conversationSchema,
    status: 201,
  },
  get: {
    method: "get",
    path: "/conversations/:id",
    summary: "Read one of your conversations",
    params: idParams,
    response: conversationSchema,
  },
  messages: {
    method: "get",
    path: "/conversations/:id/messages",
    summary:
      "Read messages, oldest first on each page: the latest and then earlier ones, or those after a message or a time",
    params: idParams,
    query: messagesQuery,
    response: pageOf(messageSchema),
  },
} as const satisfies Endpoints;
