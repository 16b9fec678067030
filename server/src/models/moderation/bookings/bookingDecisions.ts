import type { Ruling } from "@outlend/shared/contracts/bookings";
import type { Context } from "../../../context";
import { findBooking } from "../../bookings/bookingRow";
import { confirmReturnAsModerator } from "../../bookings/returnItem";
import { ruleOnDispute } from "../../bookings/ruleOnDispute";
import { audited } from "../audit";
import { writtenAmount } from "../../payments/writtenAmount";

/** Moves the money, tells both parties, and closes what each of them reported. */
export function giveRuling(
  context: Context,
  moderatorId: string,
  id: string,
  ruling: Ruling,
): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    await ruleOnDispute(tx, id, ruling);
    await tx.db
      .updateTable("reports")
      .set({
        status: "resolved",
        resolvedAt: tx.clock.now(),
        resolvedBy: moderatorId,
        resolutionNote: ruling.reason,
      })
      .where("bookingId", "=", id)
      .where("status", "=", "open")
      .execute();

    const { borrowerId, listerId, currency } = await findBooking(tx, id);
    const refund = writtenAmount(ruling.refundMinor, { currency });
    const award = writtenAmount(ruling.awardMinor, { currency });
    const note = `Refund ${refund}, award ${award}. ${ruling.reason}`;
    return { action: "rule_on_dispute", subjectId: id, userIds: [borrowerId, listerId], note };
  });
}

export function confirmReturnFor(
  context: Context,
  moderatorId: string,
  id: string,
  note: string,
): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    await confirmReturnAsModerator(tx, id);
    const { borrowerId, listerId } = await findBooking(tx, id);
    return { action: "confirm_return", subjectId: id, userIds: [borrowerId, listerId], note };
  });
}
