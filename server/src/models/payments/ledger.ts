import { splitRental, splitWithFriend } from "@outlend/shared/rules/money";
import type { AgreedMoney } from "@outlend/shared/rules/settlement";
import { sql, type Insertable } from "kysely";
import type { Context } from "../../context";
import type { DB } from "../../db/tables.generated";
import type { Transfer } from "./orderTransfer";

function amountsOf(
  { kind, amountMinor }: Transfer,
  { rentalMinor, friendSharePct }: AgreedMoney,
): Partial<Insertable<DB["ledger"]>> {
  switch (kind) {
    case "rental":
      return { capturedMinor: amountMinor, ...splitRental(amountMinor, friendSharePct) };
    case "award":
      return { capturedMinor: amountMinor, ...splitWithFriend(amountMinor, friendSharePct) };
    case "payout":
      return { paidOutMinor: amountMinor };
    case "refund": {
      const before = splitRental(rentalMinor, friendSharePct);
      const after = splitRental(rentalMinor - amountMinor, friendSharePct);
      return {
        refundedMinor: amountMinor,
        commissionMinor: after.commissionMinor - before.commissionMinor,
        runnerShareMinor: after.runnerShareMinor - before.runnerShareMinor,
        friendShareMinor: after.friendShareMinor - before.friendShareMinor,
      };
    }
  }
}

/** Records a transfer that the gateway has confirmed. */
export async function enterInLedger(
  { db, clock }: Context,
  transfer: Transfer,
  agreed: AgreedMoney,
  gatewayId: string,
): Promise<void> {
  const { id: transferId, bookingId, kind } = transfer;
  await db
    .insertInto("ledger")
    .values({
      ...amountsOf(transfer, agreed),
      transferId,
      bookingId,
      kind,
      gatewayId,
      createdAt: clock.now(),
    })
    .execute();
}

export async function owedToLister({ db }: Context, bookingId: string): Promise<number> {
  const unpaid = sql`runner_share_minor + friend_share_minor - paid_out_minor`;
  const { owedMinor } = await db
    .selectFrom("ledger")
    .select(sql<number>`coalesce(sum(${unpaid}), 0)`.as("owedMinor"))
    .where("bookingId", "=", bookingId)
    .executeTakeFirstOrThrow();
  return owedMinor;
}
