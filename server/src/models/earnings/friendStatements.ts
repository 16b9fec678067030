import type { FriendStatement } from "@outlend/shared/contracts/earnings";
import { sql } from "kysely";
import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { inTransaction } from "../../db/transaction";
import { notFound, Refusal } from "../../refusal";
import { earningsByBooking, totalOf } from "./earningsByBooking";

/** A friend who was removed from the store keeps a statement if they ever earned anything. */
export function friendStatements({ db }: Context, listerId: string): Promise<FriendStatement[]> {
  const share = sql`friend_share_minor`;
  return db
    .selectFrom("stores")
    .innerJoin("friendOwners as friend", "friend.storeId", "stores.id")
    .leftJoin(earningsByBooking(listerId).as("earnings"), "earnings.friendOwnerId", "friend.id")
    .select(["friend.id as friendOwnerId", "friend.label", "friend.payoutSharePct"])
    .select([
      totalOf(share, sql`status = 'pending'`).as("pendingMinor"),
      totalOf(share, sql`status <> 'pending' and friend_settled_at is null`).as("owedMinor"),
      totalOf(share, sql`friend_settled_at is not null`).as("settledMinor"),
    ])
    .where("stores.ownerUserId", "=", listerId)
    .groupBy("friend.id")
    .having(sql<boolean>`not friend.archived or sum(${share}) > 0`)
    .orderBy("friend.label")
    .execute();
}

async function statementOf(
  context: Context,
  listerId: string,
  friendOwnerId: string,
): Promise<FriendStatement> {
  const statements = await friendStatements(context, listerId);
  const statement = statements.find((each) => each.friendOwnerId === friendOwnerId);
  if (!statement) throw notFound("friend");
  return statement;
}

/** Marks what a friend is owed as passed on, as long as it is the amount that the runner saw. */
export function settleWithFriend(
  context: Context,
  listerId: string,
  friendOwnerId: string,
  shownMinor: number,
): Promise<FriendStatement> {
  return inTransaction(context, async (tx) => {
    await lockRows(tx, "users", [listerId]);
    const before = await statementOf(tx, listerId, friendOwnerId);
    if (before.owedMinor === 0) return before;

    await tx.db
      .updateTable("bookings")
      .set({ friendSettledAt: tx.clock.now() })
      .where("friendOwnerId", "=", friendOwnerId)
      .where("earnedAt", "is not", null)
      .where("friendSettledAt", "is", null)
      .execute();

    const after = await statementOf(tx, listerId, friendOwnerId);
    if (after.settledMinor - before.settledMinor !== shownMinor) {
      throw new Refusal(
        "conflict",
        `What you owe ${after.label} has changed. Check the new amount.`,
      );
    }
    return after;
  });
}
