import { friendEndpoints } from "@outlend/shared/contracts/stores";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useStoreChanged } from "./useStoreChanged";

export function useRemoveFriend(): UseMutationResult<void, ApiError, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => api.call(friendEndpoints.remove, { params: { id } }),
    onSuccess: useStoreChanged(),
  });
}
