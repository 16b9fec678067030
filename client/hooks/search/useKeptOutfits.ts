import type { ItemSummary } from "@outlend/shared/contracts/items";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect } from "react";
import { allResults, type PagedQuery } from "@/api/paging";
import { useServices } from "@/services/services";
import { KEPT_RESULTS, keptSearchesQuery, withLatest } from "./keptResults";

export interface KeptOutfits<Outfit = ItemSummary> {
  query: PagedQuery<Outfit>;
  /** What the phone kept last time. Given only while the query has nothing to show. */
  kept: ItemSummary[] | undefined;
}

/** Keeps a list's outfits and their photos on the phone, under `key`. */
export function useKeptOutfits<Outfit extends ItemSummary>(
  key: string,
  query: PagedQuery<Outfit>,
): KeptOutfits<Outfit> {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const kept = useQuery(keptSearchesQuery).data?.find((search) => search.key === key);

  const answer = query.isPlaceholderData ? undefined : query.data;
  useEffect(() => {
    if (!answer) return;
    const results = allResults(answer);
    queryClient.setQueryData(keptSearchesQuery.queryKey, (searches = []) =>
      withLatest(searches, { key, results }),
    );
    // The grid loads only the photos that it draws, and the rest are wanted offline too.
    const covers = results.slice(0, KEPT_RESULTS).map((item) => apiUrl + item.coverUrl);
    if (covers.length > 0) Image.prefetch(covers, "disk");
  }, [answer, query.dataUpdatedAt, apiUrl, key, queryClient]);

  return { query, kept: !query.data && kept?.results.length ? kept.results : undefined };
}
