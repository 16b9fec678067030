import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import { useApi } from "@/hooks/app/useApi";
import { useBookingChange, type BookingChange } from "./useBookingChange";

export function useHandOver(id: string): BookingChange<string> {
  const api = useApi();
  return useBookingChange(id, (code: string) =>
    api.call(bookingEndpoints.handover, { params: { id }, body: { code } }),
  );
}
