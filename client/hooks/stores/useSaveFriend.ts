import {
  friendEndpoints,
  type FriendDetails,
  type FriendOwner,
} from "@outlend/shared/contracts/stores";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useStoreChanged } from "./useStoreChanged";

/** Without an id, it adds a friend. */
export function useSaveFriend(
  id?: string,
): UseMutationResult<FriendOwner, ApiError, FriendDetails> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) =>
      id
        ? api.call(friendEndpoints.update, { params: { id }, body })
        : api.call(friendEndpoints.add, { body }),
    onSuccess: useStoreChanged(),
  });
}
