import { safetyEndpoints } from "@outlend/shared/contracts/safety";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { forgetKeptResults } from "@/hooks/search/keptResults";
import { showFailure } from "@/stores/snackbar";

export function useSetBlocked(): UseMutationResult<
  void,
  ApiError,
  { id: string; blocked: boolean }
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, blocked }) =>
      api.call(blocked ? safetyEndpoints.block : safetyEndpoints.unblock, { params: { id } }),
    // A block reaches searches, saved outfits, stores, chats and bookings alike.
    onSuccess() {
      forgetKeptResults(queryClient);
      queryClient.invalidateQueries();
    },
    onError: (error) => showFailure(error),
  });
}
