import { savedItemEndpoints } from "@outlend/shared/contracts/saved";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { showFailure } from "@/stores/snackbar";
import { SAVED_IDS_KEY, SAVED_ITEMS_KEY } from "./useIsSaved";

interface Heart {
  id: string;
  saved: boolean;
}

/** The heart changes at once, and changes back if the server refuses. */
export function useSetSaved(): UseMutationResult<void, ApiError, Heart> {
  const api = useApi();
  const queryClient = useQueryClient();

  function show({ id, saved }: Heart): void {
    queryClient.setQueryData<string[]>(SAVED_IDS_KEY, (ids = []) => {
      const others = ids.filter((other) => other !== id);
      return saved ? [id, ...others] : others;
    });
  }

  return useMutation({
    mutationKey: SAVED_ITEMS_KEY,
    // Quick taps reach the server in the order that they were made.
    scope: { id: "saved-items" },
    mutationFn: ({ id, saved }) =>
      api.call(saved ? savedItemEndpoints.save : savedItemEndpoints.remove, { params: { id } }),
    async onMutate(heart) {
      await queryClient.cancelQueries({ queryKey: SAVED_IDS_KEY });
      show(heart);
    },
    onError(error, { id, saved }) {
      show({ id, saved: !saved });
      showFailure(error);
    },
    onSettled() {
      const isLastTap = queryClient.isMutating({ mutationKey: SAVED_ITEMS_KEY }) === 1;
      if (isLastTap) queryClient.invalidateQueries({ queryKey: SAVED_ITEMS_KEY });
    },
  });
}
