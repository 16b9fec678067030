import { listingEndpoints } from "@outlend/shared/contracts/listings";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useDiscardDraft } from "@/hooks/drafts/useDiscardDraft";
import { useStoreChanged } from "@/hooks/stores/useStoreChanged";

export function useRemoveItem(): UseMutationResult<void, ApiError, string> {
  const api = useApi();
  const discardDraft = useDiscardDraft();
  const storeChanged = useStoreChanged();
  return useMutation({
    mutationFn: (id) => api.call(listingEndpoints.remove, { params: { id } }),
    onSuccess(_nothing, id) {
      discardDraft(id);
      storeChanged();
    },
  });
}
