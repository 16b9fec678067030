import type { Page } from "@outlend/shared/contracts/common";
import type { Earning, EarningsQuery } from "@outlend/shared/contracts/earnings";
import type { Context } from "../../context";
import { readNewestFirst, toPage } from "../../db/paging";
import { earningsByBooking } from "./earningsByBooking";

export async function listEarnings(
  { db }: Context,
  listerId: string,
  { friendOwnerId, ...page }: EarningsQuery,
): Promise<Page<Earning>> {
  let query = db
    .selectFrom(earningsByBooking(listerId).as("earnings"))
    .leftJoin("friendOwners", "friendOwners.id", "earnings.friendOwnerId")
    .selectAll("earnings")
    .select("friendOwners.label as friendLabel");

  if (friendOwnerId) query = query.where("earnings.friendOwnerId", "=", friendOwnerId);
  return toPage(
    await readNewestFirst(query, ["earnings.createdAt", "earnings.bookingId"], page),
    page.limit,
    (row) => [row.createdAt, row.bookingId],
    ({ friendOwnerId, createdAt, friendSettledAt, ...earning }) => ({
      ...earning,
      friendSettledAt: friendSettledAt?.toISOString() ?? null,
    }),
  );
}
