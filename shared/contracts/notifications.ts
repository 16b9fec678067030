import { z } from "zod";
import { idParams, idSchema, pageOf, pageQuery, timestampSchema, typedText } from "./common";
import type { Endpoints } from "./endpoint";

export const notificationTopicSchema = z.enum([
  "bookings",
  "reminders",
  "messages",
  "saved_searches",
  "account",
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

/** News about the account itself, such as a suspension, can't be switched off. */
export const mutableTopicSchema = notificationTopicSchema.exclude(
  ["account"],
  "That kind of notification can't be switched off.",
);
export type MutableTopic = z.infer<typeof mutableTopicSchema>;

export const inboxEntrySchema = z.object({
  id: idSchema,
  topic: notificationTopicSchema,
  title: z.string(),
  body: z.string(),
  /** The app screen that it opens. */
  link: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

/** A muted topic sends no push. It still reaches the inbox. */
export const notificationChoicesSchema = z.object({
  mutedTopics: z.array(mutableTopicSchema).max(mutableTopicSchema.options.length),
});
export type NotificationChoices = z.infer<typeof notificationChoicesSchema>;

/** A phone's own token, from Apple's or Google's push service. */
export const deviceSchema = z.object({
  platform: z.enum(["ios", "android"]),
  token: typedText(1000).regex(/^[!-~]+$/, "That isn't a device token."),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceReceiptSchema = z.object({
  /** Whether this server can push to the phone while the app is closed. */
  pushes: z.boolean(),
});
export type DeviceReceipt = z.infer<typeof deviceReceiptSchema>;

export const notificationEndpoints = {
  list: {
    method: "get",
    path: "/notifications",
    summary: "List your notifications, newest first",
    query: pageQuery,
    response: pageOf(inboxEntrySchema),
  },
  countUnread: {
    method: "get",
    path: "/notifications/unread",
    summary: "Count your unread notifications",
    response: z.object({ count: z.int() }),
  },
  readAll: {
    method: "post",
    path: "/notifications/read",
    summary: "Mark all of your notifications as read",
  },
  read: {
    method: "post",
    path: "/notifications/:id/read",
    summary: "Mark a notification as read, with any others that open the same screen",
    params: idParams,
  },
  getChoices: {
    method: "get",
    path: "/me/notification-choices",
    summary: "Read which kinds of push you have switched off",
    response: notificationChoicesSchema,
  },
  setChoices: {
    method: "put",
    path: "/me/notification-choices",
    summary: "Choose which kinds of push are switched off",
    body: notificationChoicesSchema,
    response: notificationChoicesSchema,
  },
  registerDevice: {
    method: "put",
    path: "/me/device",
    summary: "Register this phone for push, until it signs out",
    body: deviceSchema,
    response: deviceReceiptSchema,
  },
} as const satisfies Endpoints;
