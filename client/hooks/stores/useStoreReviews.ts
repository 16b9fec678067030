import { reviewEndpoints, type Review } from "@outlend/shared/contracts/reviews";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";

export function useStoreReviews(id: string): PagedQuery<Review> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ["reviews", "store", id],
    queryFn: ({ pageParam: cursor }) =>
      api.call(reviewEndpoints.ofStore, { params: { id }, query: { cursor } }),
  });
}
