import { idSchema, type Page } from "@outlend/shared/contracts/common";
import type { Message, MessagesQuery } from "@outlend/shared/contracts/messages";
import { z } from "zod";
import type { Context } from "../../context";
import { readCursor, toPage } from "../../db/paging";
import { invalidField, notFound } from "../../refusal";
import { MESSAGE_COLUMNS, toMessage } from "./messageRows";
import { takesPart } from "./participantSql";

/** The position of a message, or of the last one sent by a time. */
async function positionAt({ db }: Context, conversationId: string, after: string): Promise<number> {
  const messages = db
    .selectFrom("messages")
    .select("position")
    .where("conversationId", "=", conversationId);

  if (idSchema.safeParse(after).success) {
    const message = await messages.where("id", "=", after).executeTakeFirst();
    if (!message) throw invalidField("after", "That message isn't in this conversation.");
    return message.position;
  }
  const last = await messages
    .where("createdAt", "<=", new Date(after))
    .orderBy("position", "desc")
    .limit(1)
    .executeTakeFirst();
  return last?.position ?? 0;
}

/** Pages run back from the latest message, or on from `after`. Each is in the order sent. */
export async function listMessages(
  context: Context,
  userId: string,
  conversationId: string,
  { after, cursor, limit }: MessagesQuery,
): Promise<Page<Message>> {
  await context.db
    .selectFrom("conversations")
    .select("id")
    .where("id", "=", conversationId)
    .where(takesPart(userId))
    .executeTakeFirstOrThrow(() => notFound("conversation"));

  let query = context.db
    .selectFrom("messages")
    .select(MESSAGE_COLUMNS)
    .where("conversationId", "=", conversationId)
    .orderBy("position", after ? "asc" : "desc")
    .limit(limit + 1);

  const reached = readCursor(cursor, z.int32());
  if (after) {
    const start = reached ?? (await positionAt(context, conversationId, after));
    query = query.where("position", ">", start);
  } else if (reached !== undefined) {
    query = query.where("position", "<", reached);
  }

  const page = toPage(
    await query.execute(),
    limit,
    (row) => row.position,
    (row) => toMessage(context, row),
  );
  return after ? page : { ...page, results: page.results.reverse() };
}
