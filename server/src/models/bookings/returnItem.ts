import { obstacleTo } from "@outlend/shared/rules/bookingActions";
import type { BookingActor } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { actOnBooking } from "./actOnBooking";
import {
  findBooking,
  roleIn,
  selectBookings,
  withLockedBooking,
  type BookingRow,
} from "./bookingRow";
import { saveBooking } from "./saveBooking";
import { takeStep } from "./takeStep";
import { tell } from "./tell";

/** The lister's word confirms the return. The borrower's is recorded, and asks for the lister's. */
export async function returnItem(context: Context, userId: string, id: string): Promise<void> {
  if (roleIn(await findBooking(context, id), userId) === "lister") {
    await actOnBooking(context, { userId, id, action: "confirmReturn" }, confirmReturn);
  } else {
    await actOnBooking(context, { userId, id, action: "claimReturn" }, (tx, booking, actor) =>
      takeStep(tx, booking, { step: "claimReturn", actor }, { returnClaimedAt: tx.clock.now() }),
    );
  }
}

/** A disputed booking stays disputed: the return is recorded, and the money still needs a ruling. */
export function confirmReturnAsModerator(context: Context, id: string): Promise<void> {
  return withLockedBooking(context, id, (tx, booking) => {
    const obstacle = obstacleTo("confirmReturn", booking);
    if (obstacle) throw new Refusal("conflict", obstacle);
    return confirmReturn(tx, booking, "moderator");
  });
}

async function confirmReturn(tx: Context, booking: BookingRow, actor: BookingActor): Promise<void> {
  await takeStep(tx, booking, { step: "confirmReturn", actor }, { returnedAt: tx.clock.now() });

  const upcoming = await selectBookings(tx)
    .where("itemId", "=", booking.itemId)
    .where("state", "=", "accepted")
    .execute();
  for (const next of upcoming) {
    // Saving tells its open screens that the handover can go ahead.
    await saveBooking(tx, next, {});
    if (!next.itemWasOut) continue;
    await tell(tx, next, ["borrower"], {
      title: "The outfit is back",
      body: `${next.itemTitle} is ready to collect.`,
    });
  }
}
