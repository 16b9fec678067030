import type { Selectable } from "kysely";
import type { Context } from "../../context";
import type { DB } from "../../db/tables.generated";
import { enqueueFor } from "../../jobs/rowJob";
import { performTransferJob } from "./jobs";

export type Transfer = Selectable<DB["transfers"]>;

type Order = Pick<Transfer, "bookingId" | "kind" | "amountMinor"> &
  Partial<Pick<Transfer, "holdId" | "payoutAccountId" | "tryAt">>;

/** Records that money is to move. Call it in the transaction of its cause; a job moves it. */
export async function orderTransfer(context: Context, order: Order): Promise<void> {
  const now = context.clock.now();
  const { id } = await context.db
    .insertInto("transfers")
    .values({ ...order, tryAt: order.tryAt ?? now, createdAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  await enqueueFor(context, performTransferJob, id, order.tryAt);
}

export function pendingTransfers({ db }: Context, bookingId: string): Promise<Transfer[]> {
  return db
    .selectFrom("transfers")
    .selectAll()
    .where("bookingId", "=", bookingId)
    .where("status", "=", "pending")
    .execute();
}
