import { passwordEndpoints, type PasswordChange } from "@outlend/shared/contracts/passwords";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";

export function useChangePassword(): UseMutationResult<void, ApiError, PasswordChange> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.call(passwordEndpoints.change, { body }) });
}
