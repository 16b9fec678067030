import type { SignedIn } from "@outlend/shared/contracts/auth";
import {
  socialEndpoints,
  type Newcomer,
  type Provider,
} from "@outlend/shared/contracts/socialSignIn";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useServices } from "@/services/services";
import { useSignUpStore } from "@/stores/signUp";
import { useStartSignIn } from "./useStartSignIn";

/** Null when the student backs out at the issuer. */
type Outcome = SignedIn | Newcomer | null;

export function useSocialLogIn(): UseMutationResult<Outcome, ApiError, Provider> {
  const api = useApi();
  const { socialSignIn, crashReports } = useServices();
  const startSignIn = useStartSignIn();

  async function logIn(provider: Provider): Promise<Outcome> {
    const { nonce } = await api.call(socialEndpoints.nonce, {});
    const identity = await socialSignIn.prompt(provider, nonce).catch((error: Error) => {
      crashReports.report(error);
      throw new ApiError("unavailable", `Signing in with ${provider.name} didn't work. Try again.`);
    });
    if (!identity) return null;

    const { name, ...body } = identity;
    const answer = await api.call(socialEndpoints.logIn, { body });
    if ("user" in answer) return answer;
    return { ...answer, suggestedName: name || answer.suggestedName };
  }

  return useMutation({
    mutationFn: logIn,
    onSuccess(outcome) {
      if (!outcome) return;
      if ("user" in outcome) return startSignIn(outcome);
      useSignUpStore.setState({ newcomer: outcome });
      router.push("/finish-sign-up");
    },
  });
}
