import { passwordEndpoints } from "@outlend/shared/contracts/passwords";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";

export function useRequestReset(): UseMutationResult<void, ApiError, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email) => api.call(passwordEndpoints.requestReset, { body: { email } }),
  });
}
