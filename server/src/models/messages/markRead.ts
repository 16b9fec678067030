import type { ReadMark } from "@outlend/shared/contracts/messages";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { broadcast } from "../../realtime/broadcasts";
import { markInboxRead } from "../notifications/unread";
import { lockConversation } from "./lockConversation";
import { conversationLink } from "./messageNotices";
import { messagesReadTopic } from "./topics";

/** A read position only moves forward, and never past the last message. */
export function markRead(context: Context, userId: string, mark: ReadMark): Promise<void> {
  const { conversationId } = mark;
  return inTransaction(context, async (tx) => {
    const conversation = await lockConversation(tx, userId, conversationId);
    await markInboxRead(tx, userId, conversationLink(conversationId));

    const position = Math.min(mark.position ?? Infinity, conversation.lastPosition);
    if (position <= conversation.ownReadPosition) return;

    await tx.db
      .updateTable("conversations")
      .set(conversation.ownReadColumn, position)
      .where("id", "=", conversationId)
      .execute();

    const userIds = conversation.closed ? [userId] : [userId, conversation.otherId];
    await broadcast(tx.db, messagesReadTopic, { userIds, conversationId, userId, position });
  });
}
