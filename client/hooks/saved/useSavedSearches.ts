import { savedSearchEndpoints, type SavedSearch } from "@outlend/shared/contracts/saved";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";

export const SAVED_SEARCHES_KEY = ["saved", "searches"];

export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  const api = useApi();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: SAVED_SEARCHES_KEY,
    queryFn: async () => (await api.call(savedSearchEndpoints.list, {})).results,
  });
}
