import type {
  ConcernKind,
  ConcernRef,
  ConcernSummary,
} from "@outlend/shared/contracts/moderation/concerns";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../../context";
import type { DB } from "../../../db/tables.generated";
import { notFound } from "../../../refusal";
import { personJson } from "../personSql";

export interface ConcernRow extends Pick<ConcernSummary, "id" | "about" | "reason" | "open"> {
  /** The id of the item, message or review. Null when it is about a user. */
  aboutId: string | null;
  targetId: string;
  otherId: string;
  involvesUnder18: boolean;
  details: string;
  createdAt: Date;
  resolvedAt: Date | null;
  resolvedBy: string | null;
  resolutionNote: string | null;
}

/** Reports and flags in one shape. A report about a booking is part of its dispute instead. */
const SOURCES = {
  report: sql<ConcernRow>`(
    select id, reason, details, status = 'open' as open,
      case when item_id is not null then 'item' when message_id is not null then 'message'
        when review_id is not null then 'review' else 'user' end as about,
      coalesce(item_id, message_id, review_id) as about_id,
      target_user_id as target_id, reporter_id as other_id, involves_under18,
      created_at, resolved_at, resolved_by, resolution_note
    from reports where booking_id is null
  )`,
  flag: sql<ConcernRow>`(
    select id, null as reason, '' as details, flag_resolved_at is null as open,
      'message' as about, id as about_id, sender_id as target_id,
      (
        select case when sender_id = lister_id then borrower_id else lister_id end
        from conversations where conversations.id = conversation_id
      ) as other_id,
      involves_under18, created_at, flag_resolved_at as resolved_at,
      flag_resolved_by as resolved_by, flag_resolution_note as resolution_note
    from messages where flagged
  )`,
};

export function selectConcerns(
  context: Context,
  kind: ConcernKind,
): SelectQueryBuilder<DB & { concerns: ConcernRow }, "concerns", Omit<ConcernSummary, "listedAt">> {
  return context.db
    .selectFrom(SOURCES[kind].as("concerns"))
    .select([
      "concerns.id",
      "about",
      "reason",
      "open",
      "involvesUnder18",
      personJson(context, "concerns.targetId").as("target"),
      personJson(context, "concerns.otherId").as("other"),
    ]);
}

export function findConcern({ db }: Context, { kind, id }: ConcernRef): Promise<ConcernRow> {
  return db
    .selectFrom(SOURCES[kind].as("concerns"))
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound(kind));
}
