import { z } from "zod";
import type { ErrorBody } from "./errors";
import { newMessageSchema, readMarkSchema, type Message } from "./messages";

/** Takes the access token as `?token=`. */
export const SOCKET_PATH = "/ws";

/** Why the server closed a socket. After any other code, connect again and catch up. */
export const CLOSE_CODES = {
  /** The token expired, or its sign-in ended. */
  unauthenticated: 4401,
  suspended: 4403,
} as const;

export const clientFrameSchema = z.discriminatedUnion(
  "type",
  [
    z.object({ type: z.literal("message:send"), data: newMessageSchema }),
    z.object({ type: z.literal("message:read"), data: readMarkSchema }),
    // A phone can't see the protocol's own pings, so it checks the line with these.
    z.object({ type: z.literal("ping") }),
  ],
  "Send { type, data }, where type is message:send, message:read or ping.",
);
export type ClientFrame = z.input<typeof clientFrameSchema>;

/** The `data` of each type of frame that the server sends. */
export interface ServerEvents {
  "message:new": Message;
  /** A moderator hid it, or showed it again. */
  "message:update": Message;
  "message:read": { conversationId: string; userId: string; position: number };
  "booking:update": { id: string; state: string };
  "notification:new": { title: string; body: string; data: Record<string, string> };
  /** `clientId` names the refused message, if it had one. */
  error: ErrorBody["error"] & { clientId?: string };
  pong: null;
}

export type ServerFrame = {
  [Type in keyof ServerEvents]: { type: Type; data: ServerEvents[Type] };
}[keyof ServerEvents];
