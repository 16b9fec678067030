import { searchEndpoints, type Facets } from "@outlend/shared/contracts/search";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";
import { useOnline } from "@/hooks/app/useOnline";
import type { Search } from "./useSearch";

/** A search's counts. `labelQ` narrows the labels that are counted. */
export function useFacets({ query, key, origin }: Search, labelQ?: string): UseQueryResult<Facets> {
  const api = useApi();
  return useQuery({
    queryKey: ["search", "facets", key, labelQ],
    queryFn: ({ signal }) =>
      api.call(searchEndpoints.facets, { query: { ...query, labelQ }, signal }),
    placeholderData: useOnline() ? keepPreviousData : undefined,
    enabled: origin.settled,
  });
}
