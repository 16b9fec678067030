import { HANDOVER_CODE_DIGITS, MAX_CODE_MISSES } from "@outlend/shared/rules/bookingActions";
import { randomInt } from "node:crypto";
import type { Context } from "../../context";
import { invalidField } from "../../refusal";
import { renewDeposit } from "../payments/renewDeposit";
import { actOnBooking } from "./actOnBooking";
import { saveBooking } from "./saveBooking";
import { takeStep } from "./takeStep";

export function newHandoverCode(previous?: string): string {
  const code = String(randomInt(10 ** HANDOVER_CODE_DIGITS)).padStart(HANDOVER_CODE_DIGITS, "0");
  return code === previous ? newHandoverCode(previous) : code;
}

export async function handOver(
  context: Context,
  userId: string,
  id: string,
  code: string,
): Promise<void> {
  // In case the jobs are behind: nothing changes hands on a lapsed deposit.
  await renewDeposit(context, id);

  const after = await actOnBooking(
    context,
    { userId, id, action: "handover" },
    (tx, booking, actor) =>
      code === booking.handoverCode
        ? takeStep(tx, booking, { step: "handover", actor }, { handedOverAt: tx.clock.now() })
        : saveBooking(tx, booking, { codeMisses: booking.codeMisses + 1 }),
  );
  // Refused only now, so that the miss has committed.
  if (after?.state === "accepted") throw invalidField("code", wrongCodeMessage(after.codeMisses));
}

function wrongCodeMessage(misses: number): string {
  const left = MAX_CODE_MISSES - misses;
  if (left === 0) return "That isn't the code, and it's now locked. Ask the lister for a new one.";
  return `That isn't the code. You have ${left} ${left === 1 ? "try" : "tries"} left.`;
}

export async function issueNewCode(context: Context, userId: string, id: string): Promise<void> {
  await actOnBooking(context, { userId, id, action: "newCode" }, (tx, booking, actor) => {
    const changes = { handoverCode: newHandoverCode(booking.handoverCode), codeMisses: 0 };
    return takeStep(tx, booking, { step: "newCode", actor }, changes);
  });
}
