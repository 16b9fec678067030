import { z } from "zod";

export const sendPushJob = {
  name: "send_push",
  payload: z.object({
    userId: z.string(),
    title: z.string(),
    body: z.string(),
    data: z.record(z.string(), z.string()),
  }),
  // The first try and three retries.
  maxAttempts: 4,
  // A backlog from a slow vendor must not keep payments and deadlines waiting.
  priority: 1,
};

export const sendMailJob = {
  name: "send_mail",
  payload: z.object({ to: z.string(), subject: z.string(), text: z.string() }),
  maxAttempts: 10,
  priority: 2,
};
