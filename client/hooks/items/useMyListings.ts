import {
  listingEndpoints,
  type Listing,
  type ListingStatus,
} from "@outlend/shared/contracts/listings";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";

export function useMyListings(status: ListingStatus): PagedQuery<Listing> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...KEPT_OFFLINE,
    queryKey: ["my-store", "items", status],
    queryFn: ({ pageParam: cursor }) =>
      api.call(listingEndpoints.list, { query: { status, cursor } }),
  });
}
