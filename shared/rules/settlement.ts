import type { BookingRole } from "./bookingStates";
import { HOUR_MS, later } from "./dates";
import { percentOf, splitRental, splitWithFriend, type RentalShares } from "./money";

export const FREE_CANCELLATION_HOURS = 48;
export const LATE_CANCELLATION_REFUND_PCT = 50;

/** A borrower who cancels before this moment gets everything back. At it, they are late. */
export function freeCancellationEndsAt(startsAt: Date): Date {
  return later(startsAt, -FREE_CANCELLATION_HOURS * HOUR_MS);
}

/** How much of the rental goes back when an accepted booking is cancelled. */
export function cancellationRefund(
  booking: { rentalMinor: number; startsAt: Date; itemWasOut: boolean; itemOutElsewhere: boolean },
  cancelledBy: BookingRole,
  now: Date,
): number {
  const { rentalMinor, startsAt } = booking;
  const letDown = booking.itemWasOut || (booking.itemOutElsewhere && now >= startsAt);
  const inFull = cancelledBy === "lister" || letDown || now < freeCancellationEndsAt(startsAt);
  return inFull ? rentalMinor : percentOf(rentalMinor, LATE_CANCELLATION_REFUND_PCT);
}

export interface AgreedMoney {
  rentalMinor: number;
  depositMinor: number;
  friendSharePct: number;
}

export interface Outcome {
  /** Rental money that goes back to the borrower. */
  refundMinor: number;
  /** Deposit money that goes to the lister. */
  awardMinor: number;
}

export interface Settlement extends Outcome, RentalShares {
  depositReleasedMinor: number;
}

/** Who gets what. An award carries no commission, and is split with a friend like the rental. */
export function settle(agreed: AgreedMoney, { refundMinor, awardMinor }: Outcome): Settlement {
  const rental = splitRental(agreed.rentalMinor - refundMinor, agreed.friendSharePct);
  const award = splitWithFriend(awardMinor, agreed.friendSharePct);
  return {
    refundMinor,
    awardMinor,
    depositReleasedMinor: agreed.depositMinor - awardMinor,
    commissionMinor: rental.commissionMinor,
    friendShareMinor: rental.friendShareMinor + award.friendShareMinor,
    runnerShareMinor: rental.runnerShareMinor + award.runnerShareMinor,
  };
}

/** A message for each amount of a moderator's ruling that is too large. */
export function rulingProblems(
  agreed: Omit<AgreedMoney, "friendSharePct">,
  { refundMinor, awardMinor }: Outcome,
): Partial<Record<keyof Outcome, string>> {
  return {
    ...(refundMinor > agreed.rentalMinor && { refundMinor: "Refund the rental at most." }),
    ...(awardMinor > agreed.depositMinor && { awardMinor: "Award the deposit at most." }),
  };
}
