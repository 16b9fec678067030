import { summariseCard, type Card } from "@outlend/shared/contracts/cards";
import type { Context } from "../../context";
import { claimHold } from "../payments/placeHold";
import { releaseHold } from "../payments/releaseHold";
import { claimDeposit } from "../payments/renewDeposit";
import { withCardHolds, type CardHolds } from "../payments/withCardHolds";
import { actOnBooking } from "./actOnBooking";
import type { BookingRow } from "./bookingRow";
import { takeStep } from "./takeStep";

const holdsOf = (booking: BookingRow): string => `${booking.paymentId}-${booking.depositHoldId}`;

/** Moves the deposit to another card, and the rental too if it hasn't been paid. */
export async function replaceCard(
  context: Context,
  userId: string,
  id: string,
  card: Card,
): Promise<void> {
  const attempt = { userId, id, action: "replaceCard" } as const;
  const before = await actOnBooking(context, attempt, async (_tx, booking) => booking);
  if (!before) return;

  const payment = {
    ...before,
    rentalMinor: before.acceptedAt ? 0 : before.rentalMinor,
    attempt: `replace-${holdsOf(before)}`,
    card,
  };
  await withCardHolds(context, payment, (holds) =>
    actOnBooking(context, attempt, async (tx, booking) => {
      const twinGotThereFirst = holdsOf(booking) !== holdsOf(before);
      if (!twinGotThereFirst) await swapHolds(tx, booking, holds, card);
    }),
  );
}

async function swapHolds(
  tx: Context,
  booking: BookingRow,
  { rental, deposit }: CardHolds,
  card: Card,
): Promise<void> {
  if (rental) {
    await claimHold(tx, rental);
    await releaseHold(tx, booking.paymentId);
  }
  await releaseHold(tx, booking.depositHoldId);

  const { brand, last4 } = summariseCard(card);
  await takeStep(
    tx,
    booking,
    { step: "replaceCard", actor: "borrower" },
    {
      ...(await claimDeposit(tx, deposit)),
      paymentId: rental?.id ?? booking.paymentId,
      cardBrand: brand,
      cardLast4: last4,
      cardProblem: null,
    },
  );
}
