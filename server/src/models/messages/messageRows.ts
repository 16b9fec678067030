import type { Message } from "@outlend/shared/contracts/messages";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import type { Messages } from "../../db/tables.generated";
import { privatePhoto } from "../photos/photoLinks";

export const MESSAGE_COLUMNS = [
  "id",
  "conversationId",
  "position",
  "senderId",
  "clientId",
  "body",
  "photoId",
  "flagged",
  "hiddenAt",
  "createdAt",
] as const;

type Stored = Pick<Selectable<Messages>, (typeof MESSAGE_COLUMNS)[number]>;

/** Its times are strings when it comes as JSON inside another row. */
export interface MessageRow extends Omit<Stored, "hiddenAt" | "createdAt"> {
  hiddenAt: Date | string | null;
  createdAt: Date | string;
}

export function toMessage(context: Context, row: MessageRow): Message {
  const { photoId, hiddenAt, ...shown } = row;
  const hidden = hiddenAt !== null;
  return {
    ...shown,
    hidden,
    body: hidden ? "" : row.body,
    photoUrl: photoId && !hidden ? privatePhoto(context, photoId).url : null,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export async function getMessage(context: Context, id: string): Promise<Message> {
  const row = await context.db
    .selectFrom("messages")
    .select(MESSAGE_COLUMNS)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return toMessage(context, row);
}
