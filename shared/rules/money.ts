/** Every amount is a whole number of minor units (cents). */

export const COMMISSION_PCT = 10;

/** A percentage of an amount, rounded half-up to a whole minor unit. */
export function percentOf(amountMinor: number, pct: number): number {
  return Math.floor((amountMinor * pct + 50) / 100);
}

export function commissionOn(rentalMinor: number): number {
  return percentOf(rentalMinor, COMMISSION_PCT);
}

export interface Quote {
  days: number;
  rentalMinor: number;
  depositMinor: number;
  totalMinor: number;
}

export function quoteRental(
  item: { pricePerDayMinor: number; depositMinor: number },
  days: number,
): Quote {
  const rentalMinor = item.pricePerDayMinor * days;
  const { depositMinor } = item;
  return { days, rentalMinor, depositMinor, totalMinor: rentalMinor + depositMinor };
}

export interface OwnerShares {
  friendShareMinor: number;
  runnerShareMinor: number;
}

/** The friend's share is rounded half-up and the store runner gets the rest. */
export function splitWithFriend(amountMinor: number, friendSharePct: number): OwnerShares {
  const friendShareMinor = percentOf(amountMinor, friendSharePct);
  return { friendShareMinor, runnerShareMinor: amountMinor - friendShareMinor };
}

export interface RentalShares extends OwnerShares {
  commissionMinor: number;
}

/** Who gets what from rental money that isn't refunded. Without a friend, the share is 0. */
export function splitRental(rentalMinor: number, friendSharePct: number): RentalShares {
  const commissionMinor = commissionOn(rentalMinor);
  return { commissionMinor, ...splitWithFriend(rentalMinor - commissionMinor, friendSharePct) };
}
