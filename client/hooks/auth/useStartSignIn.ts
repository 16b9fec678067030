import type { SignedIn } from "@outlend/shared/contracts/auth";
import { useQueryClient } from "@tanstack/react-query";
import { useSignInStore } from "@/stores/signIn";
import { ACCOUNT_KEY } from "./useAccount";

/** Takes the server's answer to any kind of sign-in. The root layout then opens the app. */
export function useStartSignIn(): (signedIn: SignedIn) => void {
  const queryClient = useQueryClient();
  return ({ user, ...tokens }) => {
    queryClient.setQueryData(ACCOUNT_KEY, user);
    useSignInStore.getState().setTokens(tokens);
  };
}
