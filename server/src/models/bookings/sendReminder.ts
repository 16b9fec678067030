import { HOURS_TO_SPEAK_UP } from "@outlend/shared/rules/bookingDeadlines";
import { DUE_TIME } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import type { BookingRow } from "./bookingRow";
import type { Reminder } from "./nextReminder";
import { saveBooking } from "./saveBooking";
import { tell } from "./tell";

const REMINDERS: Record<Reminder["kind"], (tx: Context, booking: BookingRow) => Promise<void>> = {
  async starting(tx, booking) {
    if (!booking.itemOutElsewhere) return;
    await tell(tx, booking, ["borrower"], {
      title: "Your outfit isn't back yet",
      body: `${booking.itemTitle} is still with its last borrower. You can wait, or cancel for a full refund.`,
      alsoByEmail: true,
    });
  },

  missedHandover: (tx, booking) =>
    tell(tx, booking, ["borrower", "lister"], {
      title: "What happened?",
      body: `No handover was recorded for ${booking.itemTitle}. Report it within ${HOURS_TO_SPEAK_UP} hours, or it counts as a late cancellation.`,
      alsoByEmail: true,
    }),

  async dueTomorrow(tx, booking) {
    if (booking.returnClaimedAt) return;
    await tell(tx, booking, ["borrower"], {
      topic: "reminders",
      title: "Due back soon",
      body: `${booking.itemTitle} is due back within 24 hours, at ${DUE_TIME}. Arrange to meet somewhere public.`,
    });
  },

  stillLate: (tx, booking) =>
    tell(tx, booking, ["borrower", "lister"], {
      topic: "reminders",
      title: "Still overdue",
      body: `${booking.itemTitle} is overdue until the lister confirms that it's back.`,
    }),
};

export async function sendReminder(
  tx: Context,
  booking: BookingRow,
  { kind, at }: Reminder,
): Promise<BookingRow> {
  await REMINDERS[kind](tx, booking);
  return saveBooking(tx, booking, {
    // After downtime, one late reminder stands for all that were missed.
    remindedAt: kind === "stillLate" ? tx.clock.now() : at,
    itemWasOut: booking.itemWasOut || booking.itemOutElsewhere,
  });
}
