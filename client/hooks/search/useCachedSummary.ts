import type { ItemSummary } from "@outlend/shared/contracts/items";
import { useQueryClient } from "@tanstack/react-query";
import { allResults, type PagedQuery } from "@/api/paging";
import { keptSearchesQuery } from "./keptResults";

/** What Browse already knows of an outfit, for when its own page can't be fetched. */
export function useCachedSummary(itemId: string): ItemSummary | undefined {
  const queryClient = useQueryClient();
  const fetched = queryClient
    .getQueriesData<PagedQuery<ItemSummary>["data"]>({ queryKey: ["search", "results"] })
    .flatMap(([, data]) => allResults(data));
  const kept = queryClient.getQueryData(keptSearchesQuery.queryKey) ?? [];
  return [...fetched, ...kept.flatMap((search) => search.results)].find(({ id }) => id === itemId);
}
