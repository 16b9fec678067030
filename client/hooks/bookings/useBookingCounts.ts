import { bookingEndpoints, type BookingCounts } from "@outlend/shared/contracts/bookings";
import { useQuery } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";

/** How many bookings need the student, on each side. */
export function useBookingCounts(): BookingCounts {
  const api = useApi();
  const { data } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: ["bookings", "counts"],
    queryFn: () => api.call(bookingEndpoints.counts, {}),
  });
  return data ?? { borrower: 0, lister: 0 };
}
