import { sql } from "kysely";
import type { Context } from "../../context";
import { withLockedBooking } from "../bookings/bookingRow";
import { askGateway } from "./askGateway";
import { enterInLedger } from "./ledger";
import { WHEN_DONE, WHEN_REFUSED } from "./transferOutcomes";

/**
 * Asks the gateway to make a transfer, then records its answer. Any number of callers may do so at
 * once, or die halfway: the key moves the money once, and the first to hear back records it.
 */
export async function performTransfer(context: Context, id: string): Promise<void> {
  const order = await context.db
    .selectFrom("transfers")
    .innerJoin("bookings", "bookings.id", "transfers.bookingId")
    .leftJoin("holds", "holds.id", "transfers.holdId")
    .select(["transfers.bookingId", "transfers.kind", "transfers.amountMinor", "bookings.currency"])
    .select(sql<string>`coalesce(holds.gateway_id, transfers.payout_account_id)`.as("target"))
    .where("transfers.id", "=", id)
    .where("transfers.status", "=", "pending")
    .executeTakeFirst();
  if (!order) return;

  const { bookingId, kind, target, ...money } = order;
  const answer = await askGateway(context, (gateway) => {
    if (kind === "payout") return gateway.payOut({ key: id, ...money, accountId: target });
    if (kind === "refund") return gateway.refund({ key: id, ...money, holdId: target });
    return gateway.capture({ key: id, ...money, holdId: target });
  });

  await withLockedBooking(context, bookingId, async (tx, booking) => {
    const transfer = await tx.db
      .updateTable("transfers")
      .set({ status: answer.approved ? "done" : "refused" })
      .where("id", "=", id)
      .where("status", "=", "pending")
      .returningAll()
      .executeTakeFirst();
    if (!transfer) return;
    if (!answer.approved) return WHEN_REFUSED[kind](tx, booking, transfer);

    await enterInLedger(tx, transfer, booking, answer.id);
    if (kind === "rental" || kind === "award") {
      await tx.db
        .updateTable("holds")
        .set({ status: "captured" })
        .where("id", "=", transfer.holdId)
        .execute();
    }
    await WHEN_DONE[kind](tx, booking, transfer);
  });
}
