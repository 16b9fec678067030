import type { Earning } from "@outlend/shared/contracts/earnings";
import { sql, type AliasableExpression, type Expression } from "kysely";

export interface EarningRow extends Omit<Earning, "friendLabel" | "friendSettledAt"> {
  friendOwnerId: string | null;
  friendSettledAt: Date | null;
  createdAt: Date;
}

/** A table for a larger query: what the ledger says that each of a lister's bookings earned. */
export function earningsByBooking(
  listerId: string | Expression<string>,
): AliasableExpression<EarningRow> {
  return sql<EarningRow>`(
    select bookings.id as booking_id, state, item_title, start_date, end_date, currency,
      friend_owner_id, friend_settled_at, created_at,
      totals.commission_minor, runner_share_minor, friend_share_minor,
      case when paid then 'paid' when earned_at is null then 'pending' else 'ready' end as status
    from bookings, lateral (
      select sum(commission_minor) as commission_minor, sum(runner_share_minor) as runner_share_minor,
        sum(friend_share_minor) as friend_share_minor, sum(paid_out_minor) > 0 as paid
      from ledger where booking_id = bookings.id
    ) as totals
    where lister_id = ${listerId} and runner_share_minor + friend_share_minor > 0
  )`;
}

/** The sum of an amount over the rows that meet a condition, or zero. */
export function totalOf(
  amount: Expression<unknown>,
  condition: Expression<unknown>,
): AliasableExpression<number> {
  return sql<number>`coalesce(sum(${amount}) filter (where ${condition}), 0)`;
}
