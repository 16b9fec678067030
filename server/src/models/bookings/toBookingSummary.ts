import type { BookingSummary } from "@outlend/shared/contracts/bookingViews";
import type { Photo } from "@outlend/shared/contracts/photos";
import { nextAction } from "@outlend/shared/rules/bookingActions";
import { shownDeadline } from "@outlend/shared/rules/bookingDeadlines";
import type { BookingRole } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { toPublicUser } from "../accounts/publicUser";
import { listedPhoto, privatePhoto } from "../photos/photoLinks";
import { otherRole, type BookingRow } from "./bookingRow";
import { URGENCY } from "./saveBooking";

export function agreedPhoto(context: Context, booking: BookingRow, id: string): Photo {
  return booking.photosListed ? listedPhoto(id) : privatePhoto(context, id);
}

/** Fields are picked one by one: the row also holds the code, the friend and the shares. */
export function toBookingSummary(
  context: Context,
  booking: BookingRow,
  role: BookingRole,
): BookingSummary {
  const now = context.clock.now();
  const deadline = shownDeadline(booking, now);
  const canAct = !booking[role].suspended;
  const [coverId = ""] = booking.itemPhotoIds;
  return {
    id: booking.id,
    state: booking.state,
    role,
    itemId: booking.itemId,
    borrowerId: booking.borrowerId,
    listerId: booking.listerId,
    otherParty: toPublicUser(booking[otherRole(role)]),
    itemTitle: booking.itemTitle,
    coverUrl: agreedPhoto(context, booking, coverId).gridUrl,
    startDate: booking.startDate,
    endDate: booking.endDate,
    timeZone: booking.timeZone,
    startsAt: booking.startsAt.toISOString(),
    dueAt: booking.dueAt.toISOString(),
    returnClaimedAt: booking.returnClaimedAt?.toISOString() ?? null,
    meetingPlace: booking.meetingPlace,
    currency: booking.currency,
    rentalMinor: booking.rentalMinor,
    depositMinor: booking.depositMinor,
    totalMinor: booking.rentalMinor + booking.depositMinor,
    needsYou: canAct && booking[`${role}Urgency`] === URGENCY.needsYou,
    nextAction: canAct ? nextAction(booking, role, now) : null,
    deadline: deadline && { kind: deadline.kind, at: deadline.at.toISOString() },
    createdAt: booking.createdAt.toISOString(),
  };
}
