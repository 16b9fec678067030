import { searchEndpoints, type Alternatives } from "@outlend/shared/contracts/search";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";
import type { Search } from "./useSearch";

export function useAlternatives({ query, key }: Search): UseQueryResult<Alternatives> {
  const api = useApi();
  return useQuery({
    queryKey: ["search", "alternatives", key],
    queryFn: ({ signal }) => api.call(searchEndpoints.alternatives, { query, signal }),
  });
}
