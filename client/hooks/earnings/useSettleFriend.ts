import { earningsEndpoints, type FriendStatement } from "@outlend/shared/contracts/earnings";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { showFailure } from "@/stores/snackbar";

export function useSettleFriend(): UseMutationResult<FriendStatement, ApiError, FriendStatement> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ friendOwnerId: id, owedMinor }) =>
      api.call(earningsEndpoints.settleFriend, { params: { id }, body: { owedMinor } }),
    onError: (error) => showFailure(error),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ["earnings"] });
    },
  });
}
