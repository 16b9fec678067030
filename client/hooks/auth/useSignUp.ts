import { authEndpoints, type SignedIn, type SignUp } from "@outlend/shared/contracts/auth";
import { socialEndpoints, type SocialSignUp } from "@outlend/shared/contracts/socialSignIn";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useSignUpStore } from "@/stores/signUp";
import { useStartSignIn } from "./useStartSignIn";

export function useSignUp(): UseMutationResult<SignedIn, ApiError, SignUp | SocialSignUp> {
  const api = useApi();
  const startSignIn = useStartSignIn();
  return useMutation({
    mutationFn: (body) =>
      "signUpToken" in body
        ? api.call(socialEndpoints.signUp, { body })
        : api.call(authEndpoints.signUp, { body }),
    onSuccess(signedIn) {
      useSignUpStore.setState({ newcomer: null, verifyNext: true });
      startSignIn(signedIn);
    },
  });
}
