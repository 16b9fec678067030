import { later, MINUTE_MS } from "@outlend/shared/rules/dates";
import { publicName } from "@outlend/shared/rules/people";
import type { Context } from "../../context";
import { notify } from "../notifications/notify";
import type { LockedConversation } from "./lockConversation";

/** Messages this close together are one run, and an unread run is announced once. */
export const MESSAGE_RUN_MS = 30 * MINUTE_MS;

export const conversationLink = (conversationId: string): string =>
  `/conversation/${conversationId}`;

/** Tells the recipient who wrote, never what. The inbox keeps one entry a conversation. */
export async function announceMessage(
  context: Context,
  senderId: string,
  conversation: LockedConversation,
): Promise<void> {
  const { db, clock } = context;
  const { id, otherId, otherReadPosition, lastPosition, lastMessageAt } = conversation;
  const sameRun = lastMessageAt && clock.now() < later(lastMessageAt, MESSAGE_RUN_MS);
  if (sameRun && otherReadPosition < lastPosition) return;

  const sender = await db
    .selectFrom("users")
    .select("displayName")
    .where("id", "=", senderId)
    .executeTakeFirstOrThrow();
  await db
    .deleteFrom("notifications")
    .where("userId", "=", otherId)
    .where("link", "=", conversationLink(id))
    .execute();
  await notify(context, otherId, {
    topic: "messages",
    title: `${publicName(sender.displayName)} sent you a message`,
    body: "Open the chat to read it.",
    link: conversationLink(id),
  });
}
