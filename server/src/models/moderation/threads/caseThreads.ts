import type { ConcernRef } from "@outlend/shared/contracts/moderation/concerns";
import type { CaseRef, CaseThread } from "@outlend/shared/contracts/moderation/threads";
import { sql, type Expression } from "kysely";
import type { Context } from "../../../context";
import { notFound } from "../../../refusal";
import { IS_RULING } from "../bookings/listBookingFiles";
import { findConcern } from "../concerns/concernRows";

/** What a case lets moderators read. */
export interface Reach {
  /** A condition on `conversations`. */
  threads: Expression<boolean>;
  /** When the case closed. Nothing said after that is any business of it. */
  until: Date | null;
}

const NOTHING: Reach = { threads: sql`false`, until: null };

async function reachOfConcern(context: Context, ref: ConcernRef): Promise<Reach> {
  const { about, aboutId, targetId, otherId, resolvedAt: until } = await findConcern(context, ref);
  if (about === "message") {
    const itsThread = sql`select conversation_id from messages where id = ${aboutId}`;
    return { threads: sql`conversations.id = (${itsThread})`, until };
  }
  if (about === "user") {
    const both = sql.join([targetId, otherId]);
    return {
      threads: sql`borrower_id in (${both}) and conversations.lister_id in (${both})`,
      until,
    };
  }
  return NOTHING;
}

async function reachOfDispute({ db }: Context, bookingId: string): Promise<Reach> {
  const ruling = sql<Date | null>`(
    select created_at from booking_events where booking_id = bookings.id and ${IS_RULING}
  )`;
  const { itemId, borrowerId, caseOpenedAt, ruledAt } = await db
    .selectFrom("bookings")
    .select(["itemId", "borrowerId", "caseOpenedAt", ruling.as("ruledAt")])
    .where("id", "=", bookingId)
    .executeTakeFirstOrThrow(() => notFound("booking"));
  if (!caseOpenedAt && !ruledAt) return NOTHING;
  return {
    threads: sql`item_id = ${itemId} and borrower_id = ${borrowerId}`,
    until: ruledAt,
  };
}

export function reachOf(context: Context, { kind, id }: CaseRef): Promise<Reach> {
  return kind === "dispute" ? reachOfDispute(context, id) : reachOfConcern(context, { kind, id });
}

export async function listCaseThreads(context: Context, ref: CaseRef): Promise<CaseThread[]> {
  const { threads, until } = await reachOf(context, ref);
  return context.db
    .selectFrom("conversations")
    .innerJoin("items", "items.id", "conversations.itemId")
    .select(["conversations.id", "items.title as itemTitle"])
    .where(threads)
    .where("lastMessageAt", "is not", null)
    .where("conversations.createdAt", "<=", until ?? context.clock.now())
    .orderBy("lastMessageAt", "desc")
    .execute();
}
