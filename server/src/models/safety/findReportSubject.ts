import type { ReportKind } from "@outlend/shared/contracts/safety";
import type { Context } from "../../context";

/** The columns of a report that say what it is about. */
interface ReportSubject {
  targetUserId: string;
  itemId?: string;
  messageId?: string;
  reviewId?: string;
}

/**
 * Finds what is being reported, if the reporter could have seen it. Taking an item down, or
 * blocking the reporter, doesn't put it beyond reporting.
 */
export function findReportSubject(
  { db }: Context,
  reporterId: string,
  kind: ReportKind,
  id: string,
): Promise<ReportSubject | undefined> {
  switch (kind) {
    case "user":
      return db
        .selectFrom("users")
        .select("id as targetUserId")
        .where("id", "=", id)
        .executeTakeFirst();
    case "item":
      return db
        .selectFrom("items")
        .select(["listerId as targetUserId", "id as itemId"])
        .where("id", "=", id)
        .where("publishedAt", "is not", null)
        .executeTakeFirst();
    case "message":
      return db
        .selectFrom("messages")
        .innerJoin("conversations", "conversations.id", "messages.conversationId")
        .select(["senderId as targetUserId", "messages.id as messageId"])
        .where("messages.id", "=", id)
        .where((eb) => eb.or({ borrowerId: reporterId, listerId: reporterId }))
        .executeTakeFirst();
    case "review":
      return db
        .selectFrom("reviews")
        .select(["authorId as targetUserId", "id as reviewId"])
        .where("id", "=", id)
        .where("revealedAt", "is not", null)
        .executeTakeFirst();
  }
}
