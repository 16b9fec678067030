import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import type { Booking } from "@outlend/shared/contracts/bookingViews";
import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";
import type { Api } from "@/api/createApi";
import { KEPT_OFFLINE } from "@/api/queryCache";

export const bookingKey = (id: string): string[] => ["bookings", "detail", id];

export function bookingQuery(api: Api, id: string): UseQueryOptions<Booking> {
  return {
    ...KEPT_OFFLINE,
    queryKey: bookingKey(id),
    queryFn: () => api.call(bookingEndpoints.get, { params: { id } }),
  };
}

/** Refetches one booking, and the lists, calendars and earnings that it shows in. */
export function refreshBooking(queryClient: QueryClient, id: string): void {
  queryClient.invalidateQueries({
    queryKey: ["bookings"],
    predicate: ({ queryKey: [, kind, shownId] }) => kind !== "detail" || shownId === id,
  });
  queryClient.invalidateQueries({ queryKey: ["item"] });
  queryClient.invalidateQueries({ queryKey: ["my-store", "items"] });
  queryClient.invalidateQueries({ queryKey: ["earnings"] });
}
