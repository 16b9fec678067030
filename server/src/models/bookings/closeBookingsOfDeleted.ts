import type { BookingState } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { Refusal } from "../../refusal";
import { directPartingPayouts } from "../earnings/directPartingPayouts";
import { hasParty, roleIn } from "./bookingRow";
import { forEachOpenBooking } from "./forEachOpenBooking";
import { takeStep } from "./takeStep";

const BLOCKING_STATES: BookingState[] = ["accepted", "handed_over", "late", "disputed"];

/** Read by the student, or by a moderator who is deleting the account for them. */
const whyNotYet = (itemTitle: string): string =>
  `The booking for ${itemTitle} is still under way. Once it's over, this account can be deleted.`;

/** A booking that has to end before this account can be deleted, if there is one. */
export async function deletionBlocker(
  { db }: Context,
  userId: string,
): Promise<{ bookingId: string; message: string } | null> {
  const booking = await db
    .selectFrom("bookings")
    .select(["id", "itemTitle"])
    .where(hasParty(userId))
    .where("state", "in", BLOCKING_STATES)
    .orderBy("dueAt")
    .executeTakeFirst();
  return booking ? { bookingId: booking.id, message: whyNotYet(booking.itemTitle) } : null;
}

/**
 * Call it before anonymising the account. It refuses while a booking is under way, and otherwise
 * cancels open requests. A returned booking runs its course, and is still paid out.
 */
export function closeBookingsOfDeleted(context: Context, userId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    await forEachOpenBooking(tx, [userId], async (_tx, booking) => {
      if (BLOCKING_STATES.includes(booking.state)) {
        throw new Refusal("conflict", whyNotYet(booking.itemTitle));
      }
      if (booking.state === "requested") {
        const note = `The ${roleIn(booking, userId)} deleted their account.`;
        await takeStep(tx, booking, { step: "cancel", actor: "outlend", note });
      }
    });

    const { payoutAccountId } = await tx.db
      .selectFrom("users")
      .select("payoutAccountId")
      .where("id", "=", userId)
      .executeTakeFirstOrThrow();
    await directPartingPayouts(tx, userId, payoutAccountId);
    await tx.db
      .updateTable("users")
      .set({ payoutAccountId: null, payoutAccountLast4: null })
      .where("id", "=", userId)
      .execute();
  });
}
