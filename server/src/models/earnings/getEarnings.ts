import type { Earnings } from "@outlend/shared/contracts/earnings";
import { sql } from "kysely";
import type { Context } from "../../context";
import { earningsByBooking, totalOf } from "./earningsByBooking";
import { friendStatements } from "./friendStatements";

export async function getEarnings(context: Context, listerId: string): Promise<Earnings> {
  const earned = sql`runner_share_minor + friend_share_minor`;
  const totals = await context.db
    .selectFrom(earningsByBooking(listerId).as("earnings"))
    .select([
      totalOf(earned, sql`status <> 'paid'`).as("pendingMinor"),
      totalOf(earned, sql`status = 'ready'`).as("readyMinor"),
      totalOf(earned, sql`status = 'paid'`).as("paidMinor"),
      totalOf(sql`commission_minor`, sql`true`).as("commissionMinor"),
    ])
    .executeTakeFirstOrThrow();
  const { payoutAccountId, payoutAccountLast4 } = await context.db
    .selectFrom("users")
    .select(["payoutAccountId", "payoutAccountLast4"])
    .where("id", "=", listerId)
    .executeTakeFirstOrThrow();

  return {
    ...totals,
    currency: context.settings.CURRENCY,
    payoutAccount: payoutAccountId ? { last4: payoutAccountLast4 ?? "" } : null,
    friends: await friendStatements(context, listerId),
  };
}
