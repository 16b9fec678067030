import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import { notificationTopicSchema, type InboxEntry } from "@outlend/shared/contracts/notifications";
import type { Context } from "../../context";
import { readCursor, timeAndId, toPage } from "../../db/paging";

export async function listInbox(
  { db }: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxEntry>> {
  const after = readCursor(cursor, timeAndId);
  let query = db
    .selectFrom("notifications")
    .select(["id", "topic", "title", "body", "link", "readAt", "createdAt"])
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1);
  if (after)
    query = query.where((eb) => eb(eb.refTuple("createdAt", "id"), "<", eb.tuple(...after)));

  return toPage(
    await query.execute(),
    limit,
    ({ createdAt, id }) => [createdAt, id],
    ({ topic, readAt, createdAt, ...entry }) => ({
      ...entry,
      topic: notificationTopicSchema.parse(topic),
      read: readAt !== null,
      createdAt: createdAt.toISOString(),
    }),
  );
}
