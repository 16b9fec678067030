import { FIRST_CONTACT_MESSAGES, type ClosedReason } from "@outlend/shared/contracts/messages";
import { sql, type RawBuilder } from "kysely";
import { blockedBetween } from "../safety/blockedBetween";

// Parts of a query on `conversations`, each as one participant sees the row.

const BLOCKED = blockedBetween(
  sql.ref("conversations.borrowerId"),
  sql.ref("conversations.listerId"),
);

function bySide<Value>(userId: string, asBorrower: string, asLister: string): RawBuilder<Value> {
  return sql`case when conversations.borrower_id = ${userId}
    then ${sql.ref(`conversations.${asBorrower}`)} else ${sql.ref(`conversations.${asLister}`)} end`;
}

export const takesPart = (userId: string): RawBuilder<boolean> =>
  sql`(conversations.borrower_id = ${userId} or conversations.lister_id = ${userId})`;

/** A conversation joins the list with its first message, and a block takes it off. */
export const listedFor = (userId: string): RawBuilder<boolean> =>
  sql`${takesPart(userId)} and conversations.last_message_at is not null and not ${BLOCKED}`;

export const otherId = (userId: string): RawBuilder<string> =>
  bySide(userId, "listerId", "borrowerId");

export const otherReadPosition = (userId: string): RawBuilder<number> =>
  bySide(userId, "listerReadPosition", "borrowerReadPosition");

export const ownReadPosition = (userId: string): RawBuilder<number> =>
  bySide(userId, "borrowerReadPosition", "listerReadPosition");

/** The read positions count too, so that it never falls behind them once old messages are purged. */
export const LAST_POSITION = sql<number>`greatest(
  (select max(position) from messages where conversation_id = conversations.id),
  conversations.borrower_read_position,
  conversations.lister_read_position
)`;

export function unreadCount(userId: string): RawBuilder<number> {
  return sql`(
    select count(*) from messages
    where conversation_id = conversations.id
      and position > ${ownReadPosition(userId)} and sender_id <> ${userId}
  )`;
}

/** A conversation or booking called `pair` is between the same two people, either way round. */
const SAME_TWO_PEOPLE = sql`(pair.borrower_id, pair.lister_id) in (
  (conversations.borrower_id, conversations.lister_id),
  (conversations.lister_id, conversations.borrower_id)
)`;

/**
 * Null once the other has written, or a booking between the two has been accepted. It counts all of
 * their conversations, or a stranger would start afresh with each of a lister's items.
 */
export function firstMessagesLeft(userId: string): RawBuilder<number | null> {
  const theirMessages = sql`conversations as pair
    join messages on messages.conversation_id = pair.id and ${SAME_TWO_PEOPLE}`;
  return sql`case
    when exists (select from ${theirMessages} where sender_id = ${otherId(userId)}) then null
    when exists (
      select from bookings as pair where ${SAME_TWO_PEOPLE} and accepted_at is not null
    ) then null
    else (select greatest(0, ${sql.lit(FIRST_CONTACT_MESSAGES)} - count(*)) from ${theirMessages})
  end`;
}

export function closedReason(userId: string): RawBuilder<ClosedReason | null> {
  return sql`(
    select case
      when other.deleted_at is not null then 'deleted'
      when exists (select from blocked_users where blocker_id = ${userId} and blocked_id = other.id)
        then 'you_blocked'
      when ${BLOCKED} then 'unavailable'
      when other.suspended then 'suspended'
    end
    from users as other where other.id = ${otherId(userId)}
  )`;
}
