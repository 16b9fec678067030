import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import { notificationTopicSchema, type InboxEntry } from "@outlend/shared/contracts/notifications";
import type { Context } from "../../context";
import { readNewestFirst, toPage } from "../../db/paging";

export async function listInbox(
  { db }: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<InboxEntry>> {
  const inbox = db
    .selectFrom("notifications")
    .select(["id", "topic", "title", "body", "link", "readAt", "createdAt"])
    .where("userId", "=", userId);

  return toPage(
    await readNewestFirst(inbox, ["createdAt", "id"], page),
    page.limit,
    ({ createdAt, id }) => [createdAt, id],
    ({ topic, readAt, createdAt, ...entry }) => ({
      ...entry,
      topic: notificationTopicSchema.parse(topic),
      read: readAt !== null,
      createdAt: createdAt.toISOString(),
    }),
  );
}
