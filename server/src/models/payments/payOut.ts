import { isFinished } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { withLockedBooking, type BookingRow } from "../bookings/bookingRow";
import { earningsByBooking } from "../earnings/earningsByBooking";
import { owedToLister } from "./ledger";
import { orderTransfer, pendingTransfers } from "./orderTransfer";

/** Pays the lister once the booking is finished and its other money has stopped moving. */
export async function payOutIfDue(tx: Context, booking: BookingRow): Promise<void> {
  const bookingId = booking.id;
  // A charge for a request that was never accepted is the borrower's, and is about to go back.
  if (!isFinished(booking.state) || !booking.acceptedAt) return;
  if ((await pendingTransfers(tx, bookingId)).length > 0) return;
  const amountMinor = await owedToLister(tx, bookingId);
  if (amountMinor === 0) return;

  const earnedAt = booking.earnedAt ?? tx.clock.now();
  await tx.db.updateTable("bookings").set({ earnedAt }).where("id", "=", bookingId).execute();

  const lister = await tx.db
    .selectFrom("users")
    .select("payoutAccountId")
    .where("id", "=", booking.listerId)
    .executeTakeFirstOrThrow();
  const payoutAccountId = lister.payoutAccountId ?? booking.partingPayoutAccountId;
  if (payoutAccountId) {
    await orderTransfer(tx, { bookingId, kind: "payout", amountMinor, payoutAccountId });
  }
}

/** Pays everything that was waiting for this lister's payout account. */
export async function payOutLister(context: Context, listerId: string): Promise<void> {
  const waiting = await context.db
    .selectFrom(earningsByBooking(listerId).as("earnings"))
    .select("bookingId")
    .where("status", "=", "ready")
    .execute();
  for (const { bookingId } of waiting) await withLockedBooking(context, bookingId, payOutIfDue);
}
