import type { BookingEvent } from "@outlend/shared/contracts/bookingViews";
import { hasExpired, isCodeLocked, obstacleTo } from "@outlend/shared/rules/bookingActions";
import {
  DAYS_LATE_BEFORE_DISPUTE,
  HOURS_TO_SPEAK_UP,
} from "@outlend/shared/rules/bookingDeadlines";
import { isFinished, type BookingRole } from "@outlend/shared/rules/bookingStates";
import { toPublicUser } from "../accounts/publicUser";
import { otherRole, type BookingRow } from "./bookingRow";
import { describeEnding, describeMoney } from "./describeEnding";

function beforeAccept(booking: BookingRow, role: BookingRole, they: string, now: Date): string {
  if (booking.capturing) return "We're confirming the payment. This usually takes under a minute.";
  if (hasExpired(booking, now)) return "This request has expired. Nothing was charged.";
  if (booking.cardProblem) {
    return role === "borrower"
      ? `${they} tried to accept, but your card was refused. Add another to keep the request.`
      : "The card was refused. We've asked for another, and we'll tell you when it's there.";
  }
  return role === "borrower"
    ? `Waiting for ${they} to answer. You're only charged if they accept.`
    : `${they} would like to borrow this. Accepting charges their card and books the dates.`;
}

function beforeHandover(booking: BookingRow, role: BookingRole, they: string, now: Date): string {
  if (booking.itemOutElsewhere && now >= booking.startsAt) {
    return role === "borrower"
      ? "The outfit isn't back from its last rental. You can wait, or cancel for a full refund."
      : "The outfit isn't back from its last rental. Confirm that return before this handover.";
  }
  if (booking.itemOutElsewhere && !booking.cardProblem) {
    return "It's booked. The outfit is on another rental for now, and the handover follows its return.";
  }
  if (now >= booking.dueAt) {
    return `No handover was recorded. Report what happened within ${HOURS_TO_SPEAK_UP} hours of the due time, or it counts as a late cancellation.`;
  }
  if (role === "borrower") {
    return (
      obstacleTo("handover", booking) ??
      `Message ${they} to agree on a time, then collect it at the meeting place.`
    );
  }
  if (booking.cardProblem) {
    return "The deposit needs another card. Keep the outfit until it's there.";
  }
  if (isCodeLocked(booking)) {
    return "The code is locked after too many wrong tries. Issue a new one.";
  }
  return `Message ${they} to agree on a time. Show them your code as you hand it over.`;
}

function whileOut(booking: BookingRow, role: BookingRole, they: string): string {
  if (role === "borrower" && booking.lister.suspended) {
    return "A moderator will help with the return, and confirm it.";
  }
  if (booking.returnClaimedAt) {
    return role === "borrower"
      ? `Waiting for ${they} to confirm the return. If they don't, a moderator steps in.`
      : `${they} says it's back. Confirm the return, or report an issue.`;
  }
  if (booking.state === "late") {
    const action =
      role === "borrower" ? "Return it as soon as you can." : "Confirm once it's back.";
    return `The outfit is overdue. ${action} After ${DAYS_LATE_BEFORE_DISPUTE} days a moderator steps in.`;
  }
  return role === "borrower"
    ? "Enjoy it! Return it by the due time, then mark it as returned."
    : "When the outfit comes back, check it over and confirm the return.";
}

function inDispute({ handedOverAt, returnedAt }: BookingRow): string {
  const aboutTheOutfit =
    handedOverAt && !returnedAt ? ", and will help with the outfit's return" : "";
  return `A moderator is looking into this${aboutTheOutfit}. The money stays put until they rule.`;
}

function whatHappensNext(booking: BookingRow, role: BookingRole, they: string, now: Date): string {
  switch (booking.state) {
    case "requested":
      return beforeAccept(booking, role, they, now);
    case "accepted":
      return beforeHandover(booking, role, they, now);
    case "handed_over":
    case "late":
      return whileOut(booking, role, they);
    case "returned":
      return `The outfit is back. Unless either of you reports an issue, the booking completes ${HOURS_TO_SPEAK_UP} hours after the return.`;
    default:
      return inDispute(booking);
  }
}

/** Where a booking stands and what happens next, for one of its parties. */
export function guidanceFor(
  booking: BookingRow,
  timeline: BookingEvent[],
  role: BookingRole,
  now: Date,
): string {
  const ending = timeline.find(({ state }) => isFinished(state));
  if (ending) return `${describeEnding(ending, role)} ${describeMoney(booking)}`.trim();
  if (booking[role].suspended) {
    return "While your account is suspended you can read this booking, but not change it.";
  }
  const other = toPublicUser(booking[otherRole(role)]);
  const absence = other.active ? "" : `The ${otherRole(role)}'s account is no longer active.`;
  return `${absence} ${whatHappensNext(booking, role, other.name, now)}`.trim();
}
