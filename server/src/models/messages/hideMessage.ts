import type { Context } from "../../context";
import { broadcast } from "../../realtime/broadcasts";
import { notFound } from "../../refusal";
import { messageChangedTopic } from "./topics";

async function setHiddenAt({ db }: Context, id: string, hiddenAt: Date | null): Promise<void> {
  const { borrowerId, listerId } = await db
    .updateTable("messages")
    .from("conversations")
    .set({ hiddenAt })
    .where("messages.id", "=", id)
    .whereRef("conversations.id", "=", "messages.conversationId")
    .returning(["borrowerId", "listerId"])
    .executeTakeFirstOrThrow(() => notFound("message"));
  await broadcast(db, messageChangedTopic, { userIds: [borrowerId, listerId], id });
}

/** For moderators. Its words and photo leave both participants' chats, even open ones. */
export function hideMessage(context: Context, id: string): Promise<void> {
  return setHiddenAt(context, id, context.clock.now());
}

export function unhideMessage(context: Context, id: string): Promise<void> {
  return setHiddenAt(context, id, null);
}
