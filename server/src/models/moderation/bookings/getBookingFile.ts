import type {
  BookingFile,
  Movement,
  Statement,
} from "@outlend/shared/contracts/moderation/bookings";
import { obstacleTo } from "@outlend/shared/rules/bookingActions";
import type { BookingIssue } from "@outlend/shared/rules/bookingIssues";
import { stateAfter } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../../context";
import { findBooking } from "../../bookings/bookingRow";
import { itemAsAgreed, timelineOf } from "../../bookings/getBooking";
import { privatePhoto } from "../../photos/photoLinks";
import { listCaseThreads } from "../threads/caseThreads";
import { selectListedBookings } from "./listBookingFiles";

export async function getBookingFile(context: Context, id: string): Promise<BookingFile> {
  const booking = await findBooking(context, id);
  const returnIsNext = Boolean(stateAfter(booking.state, "confirmReturn", "moderator"));
  return {
    ...(await selectListedBookings(context).where("id", "=", id).executeTakeFirstOrThrow()),
    startDate: booking.startDate,
    endDate: booking.endDate,
    meetingPlace: booking.meetingPlace,
    friendSharePct: booking.friendSharePct,
    refundMinor: booking.refundMinor,
    awardMinor: booking.awardMinor,
    cardProblem: booking.cardProblem,
    caseOpenedAt: booking.caseOpenedAt?.toISOString() ?? null,
    handedOver: booking.handedOverAt !== null,
    canConfirmReturn: returnIsNext && !obstacleTo("confirmReturn", booking),
    item: itemAsAgreed(context, booking),
    timeline: await timelineOf(context, id),
    statements: await statementsOn(context, id),
    movements: await movementsOf(context, id),
    threads: await listCaseThreads(context, { kind: "dispute", id }),
  };
}

async function statementsOn(context: Context, bookingId: string): Promise<Statement[]> {
  const reports = await context.db
    .selectFrom("reports")
    .select(["id", "reporterId", "reason", "details", "photoIds", "createdAt"])
    .$narrowType<{ reason: BookingIssue }>()
    .where("bookingId", "=", bookingId)
    .orderBy("createdAt")
    .execute();
  return reports.map(({ photoIds, createdAt, ...report }) => ({
    ...report,
    photos: photoIds.map((id) => privatePhoto(context, id)),
    createdAt: createdAt.toISOString(),
  }));
}

async function movementsOf({ db }: Context, bookingId: string): Promise<Movement[]> {
  const transfers = await db
    .selectFrom("transfers")
    .leftJoin("ledger", "ledger.transferId", "transfers.id")
    .select(["transfers.id", "transfers.kind", "status", "amountMinor", "transfers.createdAt"])
    .select(["commissionMinor", "runnerShareMinor", "friendShareMinor"])
    .where("transfers.bookingId", "=", bookingId)
    .orderBy("transfers.createdAt")
    .orderBy("transfers.kind")
    .execute();
  return transfers.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
