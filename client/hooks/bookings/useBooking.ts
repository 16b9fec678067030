import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";
import { bookingQuery } from "./bookingCache";

const PROCESSING_POLL_MS = 5000;

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    ...bookingQuery(useApi(), id),
    refetchInterval: ({ state }) => (state.data?.processing ? PROCESSING_POLL_MS : false),
  });
}
