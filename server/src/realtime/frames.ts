import { clientIdSchema } from "@outlend/shared/contracts/messages";
import { clientFrameSchema, type ServerFrame } from "@outlend/shared/contracts/socket";
import { z } from "zod";
import type { Context } from "../context";
import { identifyStudent, requireActive, requireVerified } from "../models/auth/identifyStudent";
import { markRead } from "../models/messages/markRead";
import { sendMessage } from "../models/messages/sendMessage";
import type { Refusal } from "../refusal";

/** Gives undefined for what isn't JSON, which the frame's schema then refuses. */
export function readFrame(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Does what a frame asks. What follows from it is broadcast, so few frames get a direct reply. */
export async function handleFrame(
  context: Context,
  token: string,
  received: unknown,
): Promise<ServerFrame | null> {
  const frame = clientFrameSchema.parse(received);
  if (frame.type === "ping") return { type: "pong", data: null };

  const student = requireActive(await identifyStudent(context, token));
  if (frame.type === "message:read") await markRead(context, student.id, frame.data);
  else await sendMessage(context, requireVerified(student).id, frame.data);
  return null;
}

const withClientId = z.object({ data: z.object({ clientId: clientIdSchema }) });

export function errorFrame({ code, message, fields }: Refusal, refused: unknown): ServerFrame {
  const clientId = withClientId.safeParse(refused).data?.data.clientId;
  return { type: "error", data: { code, message, fields, clientId } };
}
