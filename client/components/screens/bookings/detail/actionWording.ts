import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { HOURS_TO_SPEAK_UP } from "@outlend/shared/rules/bookingDeadlines";
import { formatAmount } from "@/format/money";
import type { askToConfirm } from "@/stores/confirmation";
import type { PageAction } from "./pageActions";

type Question = Parameters<typeof askToConfirm>[0];

const LABELS: Record<PageAction, string> = {
  accept: "Accept",
  decline: "Decline",
  replaceCard: "Add another card",
  handover: "Handed over",
  newCode: "Get a new code",
  claimReturn: "Returned",
  confirmReturn: "Confirm return",
  cancel: "Cancel booking",
  report: "Report issue",
  review: "Leave a review",
};

export function labelFor(action: PageAction, { state, role, timeline }: Booking): string {
  if (action === "cancel" && state === "requested") return "Cancel request";
  if (action === "report" && state === "disputed") {
    const hasReported = timeline.some(({ step, actor }) => step === "report" && actor === role);
    return hasReported ? "Add to your report" : "Add your side";
  }
  return LABELS[action];
}

function refundPreview(booking: Booking): string {
  const { role, otherParty, cancelRefundMinor, rentalMinor, depositMinor, currency } = booking;
  if (cancelRefundMinor === null) {
    return "You haven't been charged, and the hold on your card is released.";
  }

  const who = role === "borrower" ? "You get" : `${otherParty.name} gets`;
  const rental = formatAmount(rentalMinor, currency);
  const refund =
    cancelRefundMinor === rentalMinor
      ? `${who} the full ${rental} back.`
      : `${who} ${formatAmount(cancelRefundMinor, currency)} of the ${rental} back, as it's a late cancellation.`;
  return depositMinor > 0 ? `${refund} The deposit is released.` : refund;
}

/** What to ask before an action that can't be undone, or null to go straight ahead. */
export function questionBefore(action: PageAction, booking: Booking): Question | null {
  const { name } = booking.otherParty;
  switch (action) {
    case "decline":
      return {
        title: "Decline this request?",
        message: `We'll let ${name} know, and they won't be charged.`,
        action: "Yes, decline",
        destructive: true,
      };
    case "cancel":
      return {
        title: `${labelFor(action, booking)}?`,
        message: refundPreview(booking),
        action: "Yes, cancel",
        dismiss: "Keep it",
        destructive: true,
      };
    case "claimReturn":
      return {
        title: "Have you given it back?",
        message: `We'll ask ${name} to confirm the return.`,
        action: "Yes, it's back",
        dismiss: "Not yet",
      };
    case "confirmReturn":
      return {
        title: "Do you have it back?",
        message: `Check it over first. After this you have ${HOURS_TO_SPEAK_UP} hours to report an issue.`,
        action: "Yes, it's back",
        dismiss: "Not yet",
      };
    default:
      return null;
  }
}
