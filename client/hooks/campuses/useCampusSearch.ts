import {
  campusEndpoints,
  type CampusQuery,
  type ListedCampus,
} from "@outlend/shared/contracts/campuses";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";
import { useOnline } from "@/hooks/app/useOnline";

/** The last answer stays up while the next is on its way, so that typing doesn't flicker. */
export function useCampusSearch(
  query: Partial<CampusQuery>,
  enabled = true,
): PagedQuery<ListedCampus> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ["campuses", "search", query],
    queryFn: ({ pageParam, signal }) =>
      api.call(campusEndpoints.search, { query: { ...query, cursor: pageParam }, signal }),
    placeholderData: useOnline() ? keepPreviousData : undefined,
    enabled,
  });
}
