import { savedSearchEndpoints, type SavedSearch } from "@outlend/shared/contracts/saved";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { showFailure } from "@/stores/snackbar";
import { SAVED_SEARCHES_KEY } from "./useSavedSearches";

export function useSetSearchAlerts(id: string): UseMutationResult<SavedSearch, ApiError, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (alerts) =>
      api.call(savedSearchEndpoints.update, { params: { id }, body: { alerts } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY }),
    onError: (error) => showFailure(error),
  });
}
