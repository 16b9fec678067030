import type { Context } from "../../context";
import { enqueueFor } from "../../jobs/rowJob";
import { performTransferJob, renewDepositJob, voidHoldJob } from "./jobs";

/**
 * Queues all payment work that is due and not done. It reads our own tables, so it finds work whose
 * call went unanswered, and work whose job is still locked by a worker that died.
 */
export async function reconcilePayments(context: Context): Promise<void> {
  const { db } = context;
  const now = context.clock.now();

  const transfers = db
    .selectFrom("transfers")
    .where("status", "=", "pending")
    .where("tryAt", "<=", now);
  for (const { id } of await transfers.select("id").execute()) {
    await enqueueFor(context, performTransferJob, id);
  }

  const deposits = db.selectFrom("bookings").where("renewDepositAt", "<=", now);
  for (const { id } of await deposits.select("id").execute()) {
    await enqueueFor(context, renewDepositJob, id);
  }

  const holds = db.selectFrom("holds").where("tryAt", "<=", now);
  for (const { id } of await holds.select("id").execute()) {
    await enqueueFor(context, voidHoldJob, id);
  }
}
