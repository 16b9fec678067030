import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { isCalledOff, isFinished } from "@outlend/shared/rules/bookingStates";
import { COMMISSION_PCT } from "@outlend/shared/rules/money";
import { formatAmount } from "@/format/money";

export interface MoneyLine {
  label: string;
  /** Below zero for what is taken off. */
  minor: number;
}

function neverWentAhead({ state, timeline }: Booking): boolean {
  return isCalledOff(state) && !timeline.some(({ step }) => step === "accept");
}

/** What is added to the rental, or taken off it, for this party. */
export function adjustmentsOf(booking: Booking): MoneyLine[] {
  const { refundMinor, awardMinor, commissionMinor = 0, friendShareMinor = 0 } = booking;
  if (neverWentAhead(booking)) return [{ label: "Not charged", minor: -booking.rentalMinor }];
  return [
    { label: "Refund", minor: -refundMinor },
    { label: "Awarded from the deposit", minor: awardMinor },
    { label: `Outlend's ${COMMISSION_PCT}%`, minor: -commissionMinor },
    { label: `${booking.friendLabel ?? "Your friend"}'s share`, minor: -friendShareMinor },
  ].filter(({ minor }) => minor !== 0);
}

export function totalOf(booking: Booking): MoneyLine {
  const { role, state, rentalMinor, refundMinor, awardMinor, runnerShareMinor = 0 } = booking;
  const total =
    role === "borrower"
      ? {
          label: state === "requested" ? "You pay if accepted" : "You paid",
          minor: rentalMinor - refundMinor + awardMinor,
        }
      : { label: isFinished(state) ? "You earned" : "You earn", minor: runnerShareMinor };
  return neverWentAhead(booking) ? { ...total, minor: 0 } : total;
}

export function describeDeposit(booking: Booking): string {
  const { state, depositMinor, awardMinor, cardProblem, currency } = booking;
  const deposit = `${formatAmount(depositMinor, currency)} deposit`;

  if (depositMinor === 0) return "No deposit";
  if (awardMinor === depositMinor) return `${deposit} awarded to the lister`;
  if (awardMinor > 0) return `The rest of the ${deposit} is released`;
  if (isFinished(state)) return `${deposit} released`;
  if (cardProblem === "deposit_not_held") return `${deposit} needs another card`;
  return `${deposit} held, not charged`;
}
