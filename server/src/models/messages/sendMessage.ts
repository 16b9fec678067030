import { idSchema } from "@outlend/shared/contracts/common";
import {
  FIRST_CONTACT_MESSAGES,
  type Message,
  type NewMessage,
} from "@outlend/shared/contracts/messages";
import { findContactDetails } from "@outlend/shared/rules/contactDetails";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { broadcast } from "../../realtime/broadcasts";
import { invalidField, Refusal } from "../../refusal";
import { requireOwnPhotos } from "../photos/requireOwnPhotos";
import { anyUnder18 } from "../safety/under18Sql";
import { lockConversation, type LockedConversation } from "./lockConversation";
import { announceMessage } from "./messageNotices";
import { MESSAGE_COLUMNS, toMessage, type MessageRow } from "./messageRows";
import { messageSentTopic } from "./topics";

async function findEarlierCopy(
  { db }: Context,
  senderId: string,
  { conversationId, clientId }: NewMessage,
): Promise<MessageRow | undefined> {
  if (!clientId) return undefined;
  return db
    .selectFrom("messages")
    .select(MESSAGE_COLUMNS)
    .where((eb) => eb.and({ conversationId, senderId, clientId }))
    .executeTakeFirst();
}

function requireWelcome(conversation: LockedConversation, { photoUrl }: NewMessage): void {
  if (conversation.closed) throw new Refusal("forbidden", "You can't message this person.");
  if (conversation.firstMessagesLeft === 0) {
    throw new Refusal(
      "forbidden",
      `You've sent ${FIRST_CONTACT_MESSAGES} messages. You can send more once they reply.`,
    );
  }
  if (conversation.firstMessagesLeft !== null && photoUrl) {
    throw new Refusal("forbidden", "You can send photos once they reply or a booking is accepted.");
  }
}

async function ownPhotoAt(context: Context, senderId: string, photoUrl: string): Promise<string> {
  const id = idSchema.safeParse(photoUrl.match(/^\/photos\/([^/]+)\//)?.[1]).data;
  if (!id) {
    throw invalidField("photoUrl", "Upload the photo first, and send the link that it gets.");
  }
  await requireOwnPhotos(context, senderId, [id], "photoUrl");
  return id;
}

export function sendMessage(
  context: Context,
  senderId: string,
  message: NewMessage,
): Promise<Message> {
  const { conversationId, body, photoUrl, clientId } = message;
  const flagged = findContactDetails(body, context.settings.PHONE_REGION).length > 0;

  return inTransaction(context, async (tx) => {
    const conversation = await lockConversation(tx, senderId, conversationId);
    const earlier = await findEarlierCopy(tx, senderId, message);
    if (earlier) {
      await broadcast(tx.db, messageSentTopic, { userIds: [senderId], id: earlier.id });
      return toMessage(tx, earlier);
    }
    requireWelcome(conversation, message);

    const photoId = photoUrl ? await ownPhotoAt(tx, senderId, photoUrl) : null;
    const position = conversation.lastPosition + 1;
    const createdAt = tx.clock.now();
    const userIds = [senderId, conversation.otherId];
    const flag = { flagged, involvesUnder18: flagged && anyUnder18(tx, userIds) };
    const row = await tx.db
      .insertInto("messages")
      .values({ conversationId, position, senderId, clientId, body, photoId, ...flag, createdAt })
      .returning(MESSAGE_COLUMNS)
      .executeTakeFirstOrThrow();
    await tx.db
      .updateTable("conversations")
      .set({ lastMessageAt: createdAt, [conversation.ownReadColumn]: position })
      .where("id", "=", conversationId)
      .execute();

    await announceMessage(tx, senderId, conversation);
    await broadcast(tx.db, messageSentTopic, { userIds, id: row.id });
    return toMessage(tx, row);
  });
}
