import { z } from "zod";

export const messageSentTopic = {
  name: "message_sent",
  payload: z.object({ userIds: z.array(z.string()), id: z.string() }),
};

export const messagesReadTopic = {
  name: "messages_read",
  payload: z.object({
    userIds: z.array(z.string()),
    conversationId: z.string(),
    userId: z.string(),
    position: z.int(),
  }),
};

/** A moderator hid the message, or showed it again. */
export const messageChangedTopic = { name: "message_changed", payload: messageSentTopic.payload };
