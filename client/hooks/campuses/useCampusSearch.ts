import {
  campusEndpoints,
  type CampusQuery,
  type ListedCampus,
} from "@outlend/shared/contracts/campuses";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";
import { useOnline } from "@/hooks/app/useOnline";

/** The campus that distances are measured from isn't "under 0.5 km" from itself. */
function withUsefulDistance(campus: ListedCampus, from: Partial<CampusQuery>): ListedCampus {
  const isOrigin = campus.lat === from.lat && campus.lng === from.lng;
  return isOrigin ? { ...campus, distanceKm: null } : campus;
}

/** The last answer stays up while the next is on its way, so that typing doesn't flicker. */
export function useCampusSearch(
  query: Partial<CampusQuery>,
  enabled = true,
): PagedQuery<ListedCampus> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ["campuses", "search", query],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = await api.call(campusEndpoints.search, { query: { ...query, cursor }, signal });
      return { ...page, results: page.results.map((campus) => withUsefulDistance(campus, query)) };
    },
    placeholderData: useOnline() ? keepPreviousData : undefined,
    enabled,
  });
}
