import { HOURS_TO_ANSWER, HOURS_TO_SPEAK_UP } from "@outlend/shared/rules/bookingDeadlines";
import {
  BOOKING_ROLES,
  isFinished,
  type BookingActor,
  type BookingRole,
  type BookingStep,
} from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { toPublicUser } from "../accounts/publicUser";
import { otherRole, type BookingRow } from "./bookingRow";
import { describeMoney } from "./describeEnding";
import { tell, type BookingNotice } from "./tell";

export interface StepTaken {
  step: BookingStep;
  actor: BookingActor;
  /** Why, where the step doesn't say. Both parties read it. */
  note?: string;
}

function noticeOf(
  { step, actor, note }: StepTaken,
  booking: BookingRow,
  reader: BookingRole,
): BookingNotice {
  const outfit = booking.itemTitle;
  const they = toPublicUser(booking[otherRole(reader)]).name;
  const say = (title: string, ...sentences: (string | undefined)[]): BookingNotice => ({
    title,
    body: sentences.filter(Boolean).join(" "),
  });
  const money = describeMoney(booking);

  if (actor === "moderator" && isFinished(booking.state)) {
    return say("A moderator has ruled", `Their ruling on ${outfit}: “${note}”`, money);
  }
  switch (step) {
    case "request":
      return say(
        "New request",
        `${they} wants to borrow ${outfit}. Answer within ${HOURS_TO_ANSWER} hours.`,
      );
    case "accept":
      return say(
        "Request accepted",
        `${they} said yes to ${outfit}. Meet at ${booking.meetingPlace}.`,
      );
    case "decline":
      return say("Request declined", `The request for ${outfit} was declined.`, note, money);
    case "expire":
      return say("Request expired", `The request for ${outfit} wasn't accepted in time.`, money);
    case "cancel":
      return actor === "outlend"
        ? say("Booking cancelled", `The booking for ${outfit} was cancelled.`, note, money)
        : say("Booking cancelled", `${they} cancelled the booking for ${outfit}.`, money);
    case "replaceCard":
      return say("Card changed", `${they} added a working card for ${outfit}.`);
    case "newCode":
      return say("New handover code", `${they} has a new code to show you for ${outfit}.`);
    case "handover":
      return say("Handed over", `${they} now has ${outfit}.`);
    case "markLate": {
      if (booking.returnClaimedAt) {
        return say("Return not confirmed", `${outfit} is due, and its return isn't confirmed yet.`);
      }
      const due =
        reader === "borrower"
          ? say("Due back now", `${outfit} is due. Arrange its return.`)
          : say("Not back yet", `${outfit} is now late. If you have it, confirm the return.`);
      // The topic tells a phone that it has set this reminder for itself already.
      return { ...due, topic: "reminders" };
    }
    case "claimReturn":
      return say(
        "Confirm the return",
        `${they} says ${outfit} is back. Confirm it within ${HOURS_TO_SPEAK_UP} hours.`,
      );
    case "confirmReturn":
      return say("Return confirmed", `${outfit} is back. You can leave a review now.`);
    case "report":
    case "escalate":
      return say(
        "A moderator is stepping in",
        `The booking for ${outfit} is in dispute.`,
        note,
        "The money stays put until they rule.",
      );
    case "complete":
      return say("Booking completed", `The booking for ${outfit} is complete.`, note, money);
  }
}

const EMAILED_STEPS: BookingStep[] = ["request", "accept", "cancel", "report", "escalate"];

/** Tells whoever didn't take the step. */
export async function announceStep(
  tx: Context,
  booking: BookingRow,
  taken: StepTaken,
): Promise<void> {
  const alsoByEmail = EMAILED_STEPS.includes(taken.step) || taken.actor === "moderator";
  for (const reader of BOOKING_ROLES.filter((role) => role !== taken.actor)) {
    await tell(tx, booking, [reader], { ...noticeOf(taken, booking, reader), alsoByEmail });
  }
}
