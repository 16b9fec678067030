import type { Page } from "@outlend/shared/contracts/common";
import type { Earning, EarningsQuery } from "@outlend/shared/contracts/earnings";
import { sql } from "kysely";
import type { Context } from "../../context";
import { readCursor, timeAndId, toPage } from "../../db/paging";
import { earningsByBooking } from "./earningsByBooking";

export async function listEarnings(
  { db }: Context,
  listerId: string,
  { friendOwnerId, cursor, limit }: EarningsQuery,
): Promise<Page<Earning>> {
  let query = db
    .selectFrom(earningsByBooking(listerId).as("earnings"))
    .leftJoin("friendOwners", "friendOwners.id", "earnings.friendOwnerId")
    .selectAll("earnings")
    .select("friendOwners.label as friendLabel")
    .orderBy("earnings.createdAt", "desc")
    .orderBy("earnings.bookingId", "desc")
    .limit(limit + 1);

  if (friendOwnerId) query = query.where("earnings.friendOwnerId", "=", friendOwnerId);
  const after = readCursor(cursor, timeAndId);
  if (after)
    query = query.where(sql<boolean>`(earnings.created_at, booking_id) < (${sql.join(after)})`);

  return toPage(
    await query.execute(),
    limit,
    (row) => [row.createdAt, row.bookingId],
    ({ friendOwnerId, createdAt, friendSettledAt, ...earning }) => ({
      ...earning,
      friendSettledAt: friendSettledAt?.toISOString() ?? null,
    }),
  );
}
