import { z } from "zod";
import type { Context } from "../context";
import { broadcast } from "./broadcasts";

/** A booking changed. Both parties' sockets get `booking:update`. */
export const bookingChangedTopic = {
  name: "booking_changed",
  payload: z.object({ userIds: z.array(z.string()), id: z.string(), state: z.string() }),
};

/** A user was suspended, deleted or signed out somewhere. Their sockets close. */
export const accessChangedTopic = {
  name: "access_changed",
  payload: z.object({ userId: z.string() }),
};

export function closeSocketsOf({ db }: Context, userId: string): Promise<void> {
  return broadcast(db, accessChangedTopic, { userId });
}
