import { bookingEndpoints, type Checkout } from "@outlend/shared/contracts/bookings";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useApi } from "@/hooks/app/useApi";
import { bookingKey, refreshBooking } from "./bookingCache";
import type { BookingChange } from "./useBookingChange";

/** Every try for the same dates carries the same key, so a retry never holds the card twice. */
export function useRequestBooking(): BookingChange<Checkout> {
  const api = useApi();
  const queryClient = useQueryClient();
  const [checkoutId] = useState(() => randomUUID());
  return useMutation({
    mutationFn(body) {
      const headers = { "idempotency-key": `${checkoutId}:${body.startDate}:${body.endDate}` };
      return api.call(bookingEndpoints.request, { headers, body });
    },
    onSuccess(booking) {
      queryClient.setQueryData(bookingKey(booking.id), booking);
      refreshBooking(queryClient, booking.id);
    },
    // The price or the free days may be what changed.
    onError(_error, { itemId }) {
      queryClient.invalidateQueries({ queryKey: ["item", itemId] });
    },
  });
}
