import { savedSearchEndpoints } from "@outlend/shared/contracts/saved";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { showDone, showFailure } from "@/stores/snackbar";
import { SAVED_SEARCHES_KEY } from "./useSavedSearches";

export function useRemoveSearch(): UseMutationResult<void, ApiError, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.call(savedSearchEndpoints.remove, { params: { id } }),
    async onSuccess() {
      showDone("Saved search removed.");
      await queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY });
    },
    onError: (error) => showFailure(error),
  });
}
