import type { Page } from "@outlend/shared/contracts/common";
import type {
  AuditAction,
  AuditEntry,
  AuditQuery,
} from "@outlend/shared/contracts/moderation/audit";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { z } from "zod";
import type { Context } from "../../context";
import { readCursor, toPage } from "../../db/paging";

export async function listAuditLog({ db }: Context, query: AuditQuery): Promise<Page<AuditEntry>> {
  const { action, moderatorId, userId, limit } = query;
  const before = readCursor(query.cursor, z.int());
  const people = db
    .selectFrom("users")
    .select(["id", "displayName"])
    .where("id", "=", sql<string>`any(audit_log.user_ids)`);

  let entries = db
    .selectFrom("auditLog")
    .innerJoin("moderators", "moderators.id", "auditLog.moderatorId")
    .select(["auditLog.id", "action", "subjectId", "note", "auditLog.createdAt"])
    .select(["moderators.email as moderatorEmail", jsonArrayFrom(people).as("people")])
    .$narrowType<{ action: AuditAction }>();
  if (action) entries = entries.where("action", "=", action);
  if (moderatorId) entries = entries.where("moderatorId", "=", moderatorId);
  if (userId) entries = entries.where("userIds", "@>", sql<string[]>`${[userId]}`);
  if (before) entries = entries.where("auditLog.id", "<", before);

  return toPage(
    await entries
      .orderBy("auditLog.id", "desc")
      .limit(limit + 1)
      .execute(),
    limit,
    (entry) => entry.id,
    (entry) => ({ ...entry, createdAt: entry.createdAt.toISOString() }),
  );
}
