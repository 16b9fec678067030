import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import type { Card } from "@outlend/shared/contracts/cards";
import { useApi } from "@/hooks/app/useApi";
import { useBookingChange, type BookingChange } from "./useBookingChange";

export function useReplaceCard(id: string): BookingChange<Card> {
  const api = useApi();
  return useBookingChange(id, (card: Card) =>
    api.call(bookingEndpoints.replaceCard, { params: { id }, body: { card } }),
  );
}
