import { listingEndpoints, type Listing } from "@outlend/shared/contracts/listings";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useStoreChanged } from "@/hooks/stores/useStoreChanged";

export function useSetItemStatus(): UseMutationResult<
  Listing,
  ApiError,
  Pick<Listing, "id" | "status">
> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, status }) =>
      api.call(listingEndpoints.update, { params: { id }, body: { status } }),
    onSuccess: useStoreChanged(),
  });
}
