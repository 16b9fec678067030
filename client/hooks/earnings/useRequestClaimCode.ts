import { earningsEndpoints } from "@outlend/shared/contracts/earnings";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";

export function useRequestClaimCode(): UseMutationResult<void, ApiError, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email) => api.call(earningsEndpoints.requestClaimCode, { body: { email } }),
  });
}
