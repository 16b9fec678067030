import type { Booking } from "@outlend/shared/contracts/bookingViews";
import type { BookingAction } from "@outlend/shared/rules/bookingStates";

/** A review has a button too, though it isn't a step of the booking. */
export type PageAction = BookingAction | "review";

/** The one that is pinned to the bottom. */
export function mainActionOf(booking: Booking): PageAction | null {
  const { nextAction, state, deadline, actions, reviews } = booking;
  if (nextAction) return nextAction;
  const askedWhatHappened = state === "disputed" || deadline?.kind === "report_missed_handover";
  if (askedWhatHappened && actions.includes("report")) return "report";
  return reviews.canPost ? "review" : null;
}

/** The rest, with cancelling last. Declining sits beside accepting. */
export function otherActionsOf(booking: Booking): Exclude<PageAction, "handover">[] {
  const inOrder = [
    "review",
    "claimReturn",
    "confirmReturn",
    "newCode",
    "report",
    "cancel",
  ] as const;
  return inOrder
    .filter((action) =>
      action === "review" ? booking.reviews.canPost : booking.actions.includes(action),
    )
    .filter((action) => action !== mainActionOf(booking));
}
