import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { bookingKey, refreshBooking } from "./bookingCache";

export type BookingChange<Input> = UseMutationResult<Booking, ApiError, Input>;

/** A call that changes a booking. It refetches after a refusal too, as the booking may have moved. */
export function useBookingChange<Input>(
  id: string,
  send: (input: Input) => Promise<Booking>,
): BookingChange<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess: (booking) => queryClient.setQueryData(bookingKey(id), booking),
    onSettled: () => refreshBooking(queryClient, id),
  });
}
