import { DAY_MS, later } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { afterRentalCaptured, afterRentalRefused } from "../bookings/afterCapture";
import type { BookingRow } from "../bookings/bookingRow";
import { saveBooking } from "../bookings/saveBooking";
import { tell } from "../bookings/tell";
import { writtenAmount } from "./writtenAmount";
import type { Transfer } from "./orderTransfer";
import { payOutIfDue } from "./payOut";
import { releaseHold } from "./releaseHold";
import { orderRefund } from "./windUpMoney";

type Outcomes = Record<
  Transfer["kind"],
  (tx: Context, booking: BookingRow, transfer: Transfer) => Promise<void>
>;

export const WHEN_DONE: Outcomes = {
  rental: afterRentalCaptured,
  refund: payOutIfDue,
  award: payOutIfDue,
  payout: (tx, booking, { amountMinor }) =>
    tell(tx, booking, ["lister"], {
      title: "You've been paid",
      body: `${writtenAmount(amountMinor, booking)} from ${booking.itemTitle} is on its way to your account.`,
      link: "/earnings",
    }),
};

export const WHEN_REFUSED: Outcomes = {
  rental: afterRentalRefused,

  // The borrower is still owed it, so it is asked for daily until the operator clears the cause.
  async refund(tx, booking) {
    tx.logger.error({ bookingId: booking.id }, "The gateway refused a refund");
    await orderRefund(tx, booking, later(tx.clock.now(), DAY_MS));
  },

  async award(tx, booking) {
    await releaseHold(tx, booking.depositHoldId);
    await tell(tx, booking, ["borrower", "lister"], {
      title: "The deposit couldn't be collected",
      body: `The card refused the award for ${booking.itemTitle}. Write to ${tx.settings.SUPPORT_EMAIL} to sort it out.`,
      alsoByEmail: true,
    });
    await payOutIfDue(tx, await saveBooking(tx, booking, { awardMinor: 0 }));
  },

  async payout(tx, booking, { payoutAccountId }) {
    const forgotten = await tx.db
      .updateTable("users")
      .set({ payoutAccountId: null, payoutAccountLast4: null })
      .where("id", "=", booking.listerId)
      .where("payoutAccountId", "=", payoutAccountId)
      .returning("id")
      .executeTakeFirst();
    if (forgotten) {
      await tell(tx, booking, ["lister"], {
        title: "Your bank refused a payout",
        body: "Your earnings are safe. Add your payout account again and we'll send them.",
        link: "/payout-account",
        alsoByEmail: true,
      });
    }
    // A deleted lister may have given another account while this one was being tried.
    const wasParting = booking.partingPayoutAccountId === payoutAccountId;
    const changes = wasParting ? { partingPayoutAccountId: null } : {};
    await payOutIfDue(tx, await saveBooking(tx, booking, changes));
  },
};
