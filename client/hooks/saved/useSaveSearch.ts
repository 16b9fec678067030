import { savedSearchEndpoints, type SavedSearch } from "@outlend/shared/contracts/saved";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import type { Search } from "@/hooks/search/useSearch";
import { showDone, showFailure } from "@/stores/snackbar";
import { SAVED_SEARCHES_KEY } from "./useSavedSearches";
import { useSearchToSave } from "./useSearchToSave";

export function useSaveSearch(search: Search): UseMutationResult<SavedSearch, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const body = useSearchToSave(search);
  return useMutation({
    mutationFn: () => api.call(savedSearchEndpoints.save, { body }),
    async onSuccess() {
      showDone("Search saved. We'll tell you about new matches.");
      await queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY });
    },
    onError: (error) => showFailure(error),
  });
}
