import { searchEndpoints } from "@outlend/shared/contracts/search";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";
import { useOnline } from "@/hooks/app/useOnline";
import { useSearchStore } from "@/stores/search";
import { keptKeyOf } from "./keptResults";
import { useKeptOutfits, type KeptOutfits } from "./useKeptOutfits";
import type { Search } from "./useSearch";

/** Browse's results. Online, the last search's stay up until the next one's arrive. */
export function useResults({ query, key, sort, origin }: Search): KeptOutfits {
  const api = useApi();
  const results = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ["search", "results", key, sort],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call(searchEndpoints.items, { query: { ...query, sort, cursor }, signal }),
    placeholderData: useOnline() ? keepPreviousData : undefined,
    enabled: origin.settled,
  });
  return useKeptOutfits(useSearchStore(keptKeyOf), results);
}
