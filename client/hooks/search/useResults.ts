import type { ItemSummary } from "@outlend/shared/contracts/items";
import { searchEndpoints } from "@outlend/shared/contracts/search";
import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect } from "react";
import { allResults, CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";
import { useOnline } from "@/hooks/app/useOnline";
import { useServices } from "@/services/services";
import { useSearchStore } from "@/stores/search";
import { KEPT_RESULTS, keptKeyOf, keptSearchesQuery, withLatest } from "./keptResults";
import type { Search } from "./useSearch";

/**
 * Browse's results. Until they arrive, the placeholder is what was on show before, or else what
 * the phone has kept of this search. Offline it is only ever the latter.
 */
export function useResults({ query, key, sort, origin }: Search): PagedQuery<ItemSummary> {
  const api = useApi();
  const { apiUrl } = useServices();
  const online = useOnline();
  const queryClient = useQueryClient();
  const keptKey = useSearchStore(keptKeyOf);
  const kept = useQuery(keptSearchesQuery).data?.find((search) => search.key === keptKey);
  const keptPage = kept && {
    pages: [{ results: kept.results, nextCursor: null }],
    pageParams: [undefined],
  };

  const found = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ["search", "results", key, sort],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call(searchEndpoints.items, { query: { ...query, sort, cursor }, signal }),
    placeholderData: (previous) => (online && previous ? previous : keptPage),
    enabled: origin.settled,
  });

  const answer = found.isPlaceholderData ? undefined : found.data;
  useEffect(() => {
    if (!answer) return;
    const results = allResults(answer);
    queryClient.setQueryData(keptSearchesQuery.queryKey, (searches = []) =>
      withLatest(searches, { key: keptKey, results }),
    );
    // The grid loads only the photos that it draws, and the rest are wanted offline too.
    const covers = results.slice(0, KEPT_RESULTS).map((item) => apiUrl + item.coverUrl);
    if (covers.length > 0) Image.prefetch(covers, "disk");
  }, [answer, found.dataUpdatedAt, apiUrl, keptKey, queryClient]);

  return found;
}
