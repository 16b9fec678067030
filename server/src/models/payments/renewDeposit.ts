import { isFinished } from "@outlend/shared/rules/bookingStates";
import { DAY_MS, later } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { withLockedBooking, type BookingRow } from "../bookings/bookingRow";
import { saveBooking } from "../bookings/saveBooking";
import { tell } from "../bookings/tell";
import { leaveForLater } from "./askGateway";
import { claimHold, placeHold, type Hold } from "./placeHold";
import { abandonHolds, releaseHold } from "./releaseHold";

type DepositColumns = Partial<Pick<BookingRow, "depositHoldId" | "renewDepositAt">>;

/** Claims a hold as a booking's deposit, and gives the columns to save. */
export async function claimDeposit(tx: Context, hold: Hold | null): Promise<DepositColumns> {
  if (!hold) return {};
  await claimHold(tx, hold);
  return { depositHoldId: hold.id, renewDepositAt: later(hold.expiresAt, -DAY_MS) };
}

/** Swaps a deposit's hold for a new one, if it is within a day of lapsing. */
export async function renewDeposit(context: Context, bookingId: string): Promise<void> {
  const old = await context.db
    .selectFrom("bookings")
    .innerJoin("holds", "holds.id", "bookings.depositHoldId")
    .selectAll("holds")
    .where("bookings.id", "=", bookingId)
    .where("bookings.renewDepositAt", "<=", context.clock.now())
    .executeTakeFirst();
  if (!old) return;

  const { amountMinor, currency, cardToken, gatewayId: renews } = old;
  const request = { attempt: `renew-${old.id}`, amountMinor, currency, cardToken, renews };
  const fresh = await placeHold(context, request).catch(leaveForLater);

  await withLockedBooking(context, bookingId, async (tx, booking) => {
    if (isFinished(booking.state) || booking.depositHoldId !== old.id) {
      if (fresh) await abandonHolds(tx, [fresh.id]);
    } else if (!fresh) {
      if (old.expiresAt <= tx.clock.now()) await askForAnotherCard(tx, booking, {});
    } else if (fresh.status === "refused") {
      await askForAnotherCard(tx, booking, { renewDepositAt: null });
    } else {
      await saveBooking(tx, booking, { ...(await claimDeposit(tx, fresh)), cardProblem: null });
      await releaseHold(tx, old.id);
    }
  });
}

async function askForAnotherCard(
  tx: Context,
  booking: BookingRow,
  changes: DepositColumns,
): Promise<void> {
  await saveBooking(tx, booking, { ...changes, cardProblem: "deposit_not_held" });
  if (booking.cardProblem) return;

  const title = "The deposit needs another card";
  const problem = `We couldn't renew the deposit hold for ${booking.itemTitle}.`;
  await tell(tx, booking, ["borrower"], {
    title,
    body: `${problem} Add a card to keep the booking on track.`,
    alsoByEmail: true,
  });
  await tell(tx, booking, ["lister"], {
    title,
    body: `${problem} We've asked the borrower for another card.`,
  });
}
