import type { BookingActor, BookingStep } from "./bookingStates";

const STEP_TITLES: Record<BookingStep, string> = {
  request: "Requested",
  accept: "Accepted",
  decline: "Declined",
  expire: "Request expired",
  cancel: "Cancelled",
  replaceCard: "Card changed",
  newCode: "New handover code issued",
  handover: "Handed over",
  markLate: "Overdue",
  claimReturn: "Marked as returned by the borrower",
  confirmReturn: "Return confirmed",
  report: "Issue reported",
  escalate: "Sent to a moderator",
  complete: "Completed",
};

const ACTOR_SUFFIXES: Record<BookingActor, string> = {
  borrower: " by the borrower",
  lister: " by the lister",
  moderator: " by a moderator",
  outlend: "",
};

/** A line of the timeline. It names who acted where more than one person could have. */
export function describeStep({ step, actor }: { step: BookingStep; actor: BookingActor }): string {
  const namesActor = step === "cancel" || step === "report" || actor === "moderator";
  return STEP_TITLES[step] + (namesActor ? ACTOR_SUFFIXES[actor] : "");
}
