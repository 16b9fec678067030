import { earningsEndpoints, type Earning } from "@outlend/shared/contracts/earnings";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";

/** What each booking earned, for the whole store or for one friend's outfits. */
export function useEarningsByBooking(friendOwnerId?: string): PagedQuery<Earning & { id: string }> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ["earnings", "bookings", friendOwnerId],
    async queryFn({ pageParam: cursor }) {
      const page = await api.call(earningsEndpoints.list, { query: { friendOwnerId, cursor } });
      return { ...page, results: page.results.map((row) => ({ ...row, id: row.bookingId })) };
    },
  });
}
