import { authEndpoints, type Login, type SignedIn } from "@outlend/shared/contracts/auth";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useStartSignIn } from "./useStartSignIn";

export function useLogIn(): UseMutationResult<SignedIn, ApiError, Login> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => api.call(authEndpoints.logIn, { body }),
    onSuccess: useStartSignIn(),
  });
}
