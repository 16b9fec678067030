import { z } from "zod";

export const notificationTopicSchema = z.enum([
  "bookings",
  "reminders",
  "messages",
  "saved_searches",
  "account",
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;
