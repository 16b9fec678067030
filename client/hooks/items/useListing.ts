import { listingEndpoints, type Listing } from "@outlend/shared/contracts/listings";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";

/** One of the student's own items. It isn't cached, so that an edit never starts from an old copy. */
export function useListing(id: string | null): UseQueryResult<Listing> {
  const api = useApi();
  return useQuery({
    queryKey: ["my-store", "item", id],
    queryFn: id ? () => api.call(listingEndpoints.get, { params: { id } }) : skipToken,
    gcTime: 0,
  });
}
