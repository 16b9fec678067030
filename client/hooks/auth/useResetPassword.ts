import type { SignedIn } from "@outlend/shared/contracts/auth";
import { passwordEndpoints, type PasswordReset } from "@outlend/shared/contracts/passwords";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useStartSignIn } from "./useStartSignIn";

export function useResetPassword(): UseMutationResult<SignedIn, ApiError, PasswordReset> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => api.call(passwordEndpoints.reset, { body }),
    onSuccess: useStartSignIn(),
  });
}
