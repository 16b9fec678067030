import { hasExpired } from "@outlend/shared/rules/bookingActions";
import type { Context } from "../../context";
import { orderRefund } from "../payments/windUpMoney";
import { selectBookings, type BookingRow } from "./bookingRow";
import { freeDates, overlaps } from "./reserveDates";
import { saveBooking } from "./saveBooking";
import { takeStep } from "./takeStep";
import { tell } from "./tell";

export async function afterRentalCaptured(tx: Context, booking: BookingRow): Promise<void> {
  const now = tx.clock.now();
  if (hasExpired(booking, now)) {
    return giveItBack(tx, await takeStep(tx, booking, { step: "expire", actor: "outlend" }));
  }
  if (booking.state !== "requested") return giveItBack(tx, booking);

  const changes = { capturing: false, cardProblem: null, acceptedAt: now };
  await takeStep(tx, booking, { step: "accept", actor: "lister" }, changes);

  const rivals = await selectBookings(tx)
    .where("itemId", "=", booking.itemId)
    .where("state", "=", "requested")
    .where(overlaps(booking))
    .execute();
  const note = "Those days went to another booking.";
  for (const rival of rivals) {
    await takeStep(tx, rival, { step: "decline", actor: "outlend", note });
  }
}

/** The request ended while the gateway was silent, and the charge turns out to have gone through. */
async function giveItBack(tx: Context, booking: BookingRow): Promise<void> {
  const changes = { capturing: false, refundMinor: booking.rentalMinor };
  await orderRefund(tx, await saveBooking(tx, booking, changes));
  await tell(tx, booking, ["borrower"], {
    title: "A refund is on its way",
    body: `Your card was charged for ${booking.itemTitle} as the request ended. It's refunded in full.`,
  });
}

export async function afterRentalRefused(tx: Context, booking: BookingRow): Promise<void> {
  if (booking.state !== "requested") {
    await saveBooking(tx, booking, { capturing: false });
    return;
  }

  await freeDates(tx, booking);
  await saveBooking(tx, booking, { capturing: false, cardProblem: "rental_refused" });
  if (booking.cardProblem) return;
  await tell(tx, booking, ["borrower"], {
    title: "Your card was refused",
    body: `The lister said yes to ${booking.itemTitle}. Add another card before the request expires.`,
    alsoByEmail: true,
  });
}
