import type { ClosedReason } from "@outlend/shared/contracts/messages";
import { sql } from "kysely";
import type { Context } from "../../context";
import { notFound } from "../../refusal";
import * as participant from "./participantSql";

export interface LockedConversation {
  id: string;
  otherId: string;
  ownReadColumn: "borrowerReadPosition" | "listerReadPosition";
  ownReadPosition: number;
  otherReadPosition: number;
  lastPosition: number;
  lastMessageAt: Date | null;
  firstMessagesLeft: number | null;
  closed: ClosedReason | null;
}

/** One lock for all that two people share, because the first-contact limit spans their conversations. */
const LOCK_THE_PAIR = sql`pg_advisory_xact_lock(
  hashtext(least(borrower_id, lister_id)::text),
  hashtext(greatest(borrower_id, lister_id)::text)
)`;

/** Makes writers take turns until the transaction ends, and says where the conversation stands. */
export async function lockConversation(
  { db }: Context,
  userId: string,
  id: string,
): Promise<LockedConversation> {
  const conversation = db
    .selectFrom("conversations")
    .where("id", "=", id)
    .where(participant.takesPart(userId));
  const { borrowerId } = await conversation
    .select(["borrowerId", LOCK_THE_PAIR.as("locked")])
    .executeTakeFirstOrThrow(() => notFound("conversation"));

  // A second statement, because the one that waited for the lock can't see what was sent meanwhile.
  const standing = await conversation
    .select([
      "id",
      "lastMessageAt",
      participant.otherId(userId).as("otherId"),
      participant.ownReadPosition(userId).as("ownReadPosition"),
      participant.otherReadPosition(userId).as("otherReadPosition"),
      participant.LAST_POSITION.as("lastPosition"),
      participant.firstMessagesLeft(userId).as("firstMessagesLeft"),
      participant.closedReason(userId).as("closed"),
    ])
    .executeTakeFirstOrThrow();
  const ownReadColumn = userId === borrowerId ? "borrowerReadPosition" : "listerReadPosition";
  return { ...standing, ownReadColumn };
}
