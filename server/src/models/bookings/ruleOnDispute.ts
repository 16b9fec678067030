import type { Ruling } from "@outlend/shared/contracts/bookings";
import { rulingProblems } from "@outlend/shared/rules/settlement";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { withLockedBooking } from "./bookingRow";
import { takeStep } from "./takeStep";

export async function ruleOnDispute(context: Context, id: string, ruling: Ruling): Promise<void> {
  const { reason: note, refundMinor, awardMinor } = ruling;
  await withLockedBooking(context, id, (tx, booking) => {
    const problems = rulingProblems(booking, ruling);
    const [problem] = Object.values(problems);
    if (problem) throw new Refusal("invalid_input", problem, problems);

    const step = booking.handedOverAt ? "complete" : "cancel";
    return takeStep(tx, booking, { step, actor: "moderator", note }, { refundMinor, awardMinor });
  });
}
