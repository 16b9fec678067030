import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import type { BookingAction } from "@outlend/shared/rules/bookingStates";
import { useApi } from "@/hooks/app/useApi";
import { useBookingChange, type BookingChange } from "./useBookingChange";

/** The actions that have nothing to fill in. */
export type OneTapAction = Exclude<BookingAction, "handover" | "report" | "replaceCard">;

interface Tap {
  action: OneTapAction;
  /** The refund that the student was shown, which a refetch may since have changed. */
  cancelRefundMinor: number | null;
}

export function useOneTapAction(id: string): BookingChange<Tap> {
  const api = useApi();
  const params = { id };
  return useBookingChange(id, ({ action, cancelRefundMinor }: Tap) => {
    switch (action) {
      case "cancel":
        return api.call(bookingEndpoints.cancel, { params, body: { cancelRefundMinor } });
      case "claimReturn":
      case "confirmReturn":
        return api.call(bookingEndpoints.return, { params });
      default:
        return api.call(bookingEndpoints[action], { params });
    }
  });
}
