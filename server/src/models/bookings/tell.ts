import type { BookingRole } from "@outlend/shared/rules/bookingStates";
import type { Context } from "../../context";
import { notify, type Notice } from "../notifications/notify";
import type { BookingRow } from "./bookingRow";

export type BookingNotice = Pick<Notice, "title" | "body"> & Partial<Notice>;

/** Notifies parties to a booking. Unless the notice says otherwise, it opens the booking. */
export async function tell(
  tx: Context,
  booking: BookingRow,
  roles: readonly BookingRole[],
  notice: BookingNotice,
): Promise<void> {
  const link = `/booking/${booking.id}`;
  for (const role of roles) {
    await notify(tx, booking[role].id, { topic: "bookings", link, ...notice });
  }
}
