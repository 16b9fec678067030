import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import type { BookingSummary } from "@outlend/shared/contracts/bookingViews";
import { MAX_PAGE_SIZE } from "@outlend/shared/contracts/common";
import type { BookingRole } from "@outlend/shared/rules/bookingStates";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";

/** Pages are large because return reminders and offline copies are made from the first one. */
export function useBookings(role: BookingRole): PagedQuery<BookingSummary> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...KEPT_OFFLINE,
    queryKey: ["bookings", "list", role],
    queryFn: ({ pageParam: cursor }) =>
      api.call(bookingEndpoints.list, { query: { role, cursor, limit: MAX_PAGE_SIZE } }),
  });
}
