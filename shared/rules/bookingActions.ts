import { requestExpiresAt, type BookingTimes } from "./bookingDeadlines";
import { BOOKING_ACTIONS, stateAfter, type BookingAction, type BookingRole } from "./bookingStates";
import { DAY_MS, later } from "./dates";

export const MAX_CODE_MISSES = 5;
export const HANDOVER_CODE_DIGITS = 4;

export const CARD_PROBLEMS = ["rental_refused", "deposit_not_held"] as const;
export type CardProblem = (typeof CARD_PROBLEMS)[number];

export interface BookingFacts extends BookingTimes {
  /** The lister has accepted, and the gateway hasn't yet said whether the card paid. */
  capturing: boolean;
  cardProblem: CardProblem | null;
  codeMisses: number;
  handedOverAt: Date | null;
  /** An earlier borrower still has the outfit. */
  itemOutElsewhere: boolean;
}

export function isCodeLocked({ codeMisses }: { codeMisses: number }): boolean {
  return codeMisses >= MAX_CODE_MISSES;
}

/** Why an action that the state table allows has to wait, in words fit to show, or null. */
export function obstacleTo(action: BookingAction, booking: BookingFacts): string | null {
  if (booking.capturing) return "The payment for this booking is still being confirmed.";

  switch (action) {
    case "handover":
      if (booking.itemOutElsewhere) return "The last borrower's return isn't confirmed yet.";
      if (booking.cardProblem) return "The deposit needs another card before the handover.";
      if (isCodeLocked(booking)) return "Too many wrong tries. Ask the lister for a new code.";
      return null;
    case "replaceCard":
      return booking.cardProblem ? null : "The card on this booking is fine as it is.";
    case "claimReturn":
      return booking.returnClaimedAt ? "You've already marked this as returned." : null;
    case "confirmReturn":
      return booking.handedOverAt && !booking.returnedAt ? null : "This outfit isn't out.";
    default:
      return null;
  }
}

export function hasExpired(booking: BookingTimes, now: Date): boolean {
  return booking.state === "requested" && now >= requestExpiresAt(booking);
}

/** What this party can do right now, the likeliest first. */
export function allowedActions(
  booking: BookingFacts,
  role: BookingRole,
  now: Date,
): BookingAction[] {
  if (hasExpired(booking, now)) return [];
  return BOOKING_ACTIONS.filter(
    (action) => stateAfter(booking.state, action, role) && !obstacleTo(action, booking),
  );
}

/** The one action that moves the booking forward, if it is this party's to take. */
export function nextAction(
  booking: BookingFacts,
  role: BookingRole,
  now: Date,
): BookingAction | null {
  const sideActions: BookingAction[] = ["decline", "cancel", "report"];
  if (!isCodeLocked(booking)) sideActions.push("newCode");
  return allowedActions(booking, role, now).find((action) => !sideActions.includes(action)) ?? null;
}

/** Whether the booking is waiting on this party today. */
export function needsAttention(booking: BookingFacts, role: BookingRole, now: Date): boolean {
  if (booking.state === "accepted" && now >= booking.startsAt) return true;

  switch (nextAction(booking, role, now)) {
    case "accept":
      return !booking.cardProblem;
    case "replaceCard":
    case "newCode":
      return true;
    case "claimReturn":
      return now >= later(booking.dueAt, -DAY_MS);
    case "confirmReturn":
      return booking.state === "late" || booking.returnClaimedAt !== null;
    default:
      return false;
  }
}
