import { storeEndpoints, type OwnStore, type StoreDetails } from "@outlend/shared/contracts/stores";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { MY_STORE_KEY } from "./useMyStore";
import { useStoreChanged } from "./useStoreChanged";

export function useSaveStore(): UseMutationResult<OwnStore, ApiError, StoreDetails> {
  const api = useApi();
  const queryClient = useQueryClient();
  const storeChanged = useStoreChanged();
  return useMutation({
    mutationFn: (body) => api.call(storeEndpoints.save, { body }),
    onSuccess(store) {
      queryClient.setQueryData(MY_STORE_KEY, store);
      storeChanged();
    },
  });
}
