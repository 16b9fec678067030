import { z } from "zod";
import type { Database } from "../../db/connection";
import { broadcast } from "../../realtime/broadcasts";
import type { PushSender } from "./pushSender";

export const pushTopic = {
  name: "push",
  payload: z.object({
    userId: z.string(),
    title: z.string(),
    body: z.string(),
    data: z.record(z.string(), z.string()),
  }),
};

/** Push without a vendor: it reaches whichever of the user's phones have the app open. */
export function createSocketPushSender(db: Database): PushSender {
  return {
    send: (userId, title, body, data) => broadcast(db, pushTopic, { userId, title, body, data }),
  };
}
