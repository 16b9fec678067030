import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { CaseRef, RecordedMessage } from "@outlend/shared/contracts/moderation/threads";
import { z } from "zod";
import type { Context } from "../../../context";
import { readCursor, toPage } from "../../../db/paging";
import { notFound } from "../../../refusal";
import { privatePhoto } from "../../photos/photoLinks";
import { audit } from "../audit";
import { reachOf } from "./caseThreads";

/** The only way that moderators read a conversation. Every page is logged. */
export async function readCaseThread(
  context: Context,
  moderatorId: string,
  { threadId, ...ref }: CaseRef & { threadId: string },
  { cursor, limit }: PageQuery,
): Promise<Page<RecordedMessage>> {
  const before = readCursor(cursor, z.int32());
  const { threads, until } = await reachOf(context, ref);
  const { borrowerId, listerId } = await context.db
    .selectFrom("conversations")
    .select(["borrowerId", "listerId"])
    .where("id", "=", threadId)
    .where(threads)
    .executeTakeFirstOrThrow(() => notFound("conversation"));
  await audit(context, moderatorId, {
    action: `view_${ref.kind}_thread`,
    subjectId: ref.id,
    userIds: [borrowerId, listerId],
  });

  let messages = context.db
    .selectFrom("messages")
    .innerJoin("users", "users.id", "messages.senderId")
    .selectAll("messages")
    .select("users.displayName")
    .where("conversationId", "=", threadId);
  if (until) messages = messages.where("messages.createdAt", "<=", until);
  if (before) messages = messages.where("position", "<", before);

  return toPage(
    await messages
      .orderBy("position", "desc")
      .limit(limit + 1)
      .execute(),
    limit,
    (message) => message.position,
    (message) => ({
      id: message.id,
      senderName: message.displayName,
      fromLister: message.senderId === listerId,
      body: message.body,
      photo: message.photoId ? privatePhoto(context, message.photoId) : null,
      flagged: message.flagged,
      hidden: message.hiddenAt !== null,
      createdAt: message.createdAt.toISOString(),
    }),
  );
}
