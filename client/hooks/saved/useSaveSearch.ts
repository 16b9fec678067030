import { savedSearchEndpoints, type SavedSearch } from "@outlend/shared/contracts/saved";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { nameSearch } from "@/format/filters";
import { useApi } from "@/hooks/app/useApi";
import { useMarket } from "@/hooks/app/useMarket";
import { toQuery } from "@/hooks/search/filters";
import type { Search } from "@/hooks/search/useSearch";
import { useOriginStore } from "@/stores/origin";
import { showDone, showFailure } from "@/stores/snackbar";
import { SAVED_SEARCHES_KEY } from "./useSavedSearches";

export function useSaveSearch(): UseMutationResult<SavedSearch, ApiError, Search> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { currency } = useMarket();
  const originCampusId = useOriginStore((state) => state.chosenCampus?.id);
  return useMutation({
    mutationFn: ({ filters, sort }) =>
      api.call(savedSearchEndpoints.save, {
        body: {
          name: nameSearch(filters, currency),
          filters: toQuery(filters),
          sort,
          originCampusId,
        },
      }),
    async onSuccess() {
      showDone("Search saved. We'll tell you about new matches.");
      await queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY });
    },
    onError: (error) => showFailure(error),
  });
}
