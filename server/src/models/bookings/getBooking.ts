import {
  agreedDetailsSchema,
  type Booking,
  type BookingEvent,
} from "@outlend/shared/contracts/bookingViews";
import { allowedActions, isCodeLocked } from "@outlend/shared/rules/bookingActions";
import { countDays } from "@outlend/shared/rules/dates";
import { settle } from "@outlend/shared/rules/settlement";
import type { Context } from "../../context";
import { reviewsOnBooking } from "../reviews/reviewsOnBooking";
import { findBooking, partiesCanDeal, roleIn, type BookingRow } from "./bookingRow";
import { refundIfCancelled } from "./cancelBooking";
import { guidanceFor } from "./guidance";
import { agreedPhoto, toBookingSummary } from "./toBookingSummary";

export async function getBooking(context: Context, userId: string, id: string): Promise<Booking> {
  const now = context.clock.now();
  const booking = await findBooking(context, id);
  const role = roleIn(booking, userId);
  const timeline = await timelineOf(context, id);
  return {
    ...toBookingSummary(context, booking, role),
    guidance: guidanceFor(booking, timeline, role, now),
    actions: booking[role].suspended ? [] : allowedActions(booking, role, now),
    canMessage: partiesCanDeal(booking),
    timeline,
    item: itemAsAgreed(context, booking),
    storeId: booking.storeId,
    paymentId: booking.paymentId,
    days: countDays(booking),
    refundMinor: booking.refundMinor,
    awardMinor: booking.awardMinor,
    cancelRefundMinor: refundIfCancelled(booking, role, now),
    processing: booking.capturing && booking.state === "requested",
    cardProblem: booking.cardProblem,
    codeLocked: isCodeLocked(booking),
    reviews: await reviewsOnBooking(context, booking, role),
    ...(role === "lister"
      ? await listersPart(context, booking)
      : { card: { brand: booking.cardBrand, last4: booking.cardLast4 } }),
  };
}

export async function timelineOf({ db }: Context, bookingId: string): Promise<BookingEvent[]> {
  const events = await db
    .selectFrom("bookingEvents")
    .select(["step", "actor", "state", "note", "createdAt"])
    .where("bookingId", "=", bookingId)
    .orderBy("id")
    .execute();
  return events.map((event) => ({ ...event, createdAt: event.createdAt.toISOString() }));
}

export function itemAsAgreed(context: Context, booking: BookingRow): Booking["item"] {
  return {
    ...agreedDetailsSchema.parse(booking.itemDetails),
    title: booking.itemTitle,
    photos: booking.itemPhotoIds.map((id) => agreedPhoto(context, booking, id)),
    pricePerDayMinor: booking.rentalMinor / countDays(booking),
  };
}

async function listersPart({ db }: Context, booking: BookingRow): Promise<Partial<Booking>> {
  const { handoverCode, friendOwnerId } = booking;
  const { commissionMinor, friendShareMinor, runnerShareMinor } = settle(booking, booking);
  const friend = friendOwnerId
    ? await db
        .selectFrom("friendOwners")
        .select("label")
        .where("id", "=", friendOwnerId)
        .executeTakeFirst()
    : undefined;
  const friendLabel = friend?.label ?? null;
  return { handoverCode, commissionMinor, friendShareMinor, runnerShareMinor, friendLabel };
}
