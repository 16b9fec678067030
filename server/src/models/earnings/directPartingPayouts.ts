import { sql } from "kysely";
import type { Context } from "../../context";

const PAID_OUT = sql<boolean>`exists (
  select from ledger where booking_id = bookings.id and paid_out_minor > 0
)`;

/** A deleted account keeps no payout account, so each unpaid booking holds where its money goes. */
export async function directPartingPayouts(
  { db }: Context,
  listerId: string,
  payoutAccountId: string | null,
): Promise<void> {
  await db
    .updateTable("bookings")
    .set({ partingPayoutAccountId: payoutAccountId })
    .where("listerId", "=", listerId)
    .where("acceptedAt", "is not", null)
    .where((eb) => eb.not(PAID_OUT))
    .execute();
}
