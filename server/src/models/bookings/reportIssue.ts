import type { IssueReport } from "@outlend/shared/contracts/bookings";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { requireOwnPhotos } from "../photos/requireOwnPhotos";
import { actOnBooking } from "./actOnBooking";
import { otherRole } from "./bookingRow";
import { takeStep } from "./takeStep";

const MAX_REPORTS_EACH = 5;

/** Opens a dispute, or adds this party's side to one. Only moderators read what it says. */
export async function reportIssue(
  context: Context,
  userId: string,
  id: string,
  report: IssueReport,
): Promise<void> {
  await actOnBooking(context, { userId, id, action: "report" }, async (tx, booking, actor) => {
    await requireOwnPhotos(tx, userId, report.photoIds, "photoIds");
    const earlier = await tx.db
      .selectFrom("reports")
      .select(["reason", "details", "photoIds"])
      .where("bookingId", "=", id)
      .where("reporterId", "=", userId)
      .execute();
    if (booking.state === "disputed") {
      if (earlier.some((sent) => wording(sent) === wording(report))) return;
      if (earlier.length >= MAX_REPORTS_EACH) {
        throw new Refusal("too_many_requests", "A moderator already has your side of this.");
      }
    }

    await tx.db
      .insertInto("reports")
      .values({
        ...report,
        bookingId: id,
        reporterId: userId,
        targetUserId: booking[otherRole(actor)].id,
        createdAt: tx.clock.now(),
      })
      .execute();
    await takeStep(tx, booking, { step: "report", actor });
  });
}

function wording(report: { reason: string; details: string; photoIds: string[] }): string {
  return JSON.stringify([report.reason, report.details, report.photoIds]);
}
