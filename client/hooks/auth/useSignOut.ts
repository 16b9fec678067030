import { authEndpoints } from "@outlend/shared/contracts/auth";
import { useApi } from "@/hooks/app/useApi";
import { useSignInStore } from "@/stores/signIn";

/** Signs out at once, with or without a connection. */
export function useSignOut(): () => void {
  const api = useApi();
  return () => {
    const { tokens, setTokens } = useSignInStore.getState();
    if (!tokens) return;
    setTokens(null);
    // If this never arrives, the sign-in lapses by itself: its only tokens have just been erased.
    api.call(authEndpoints.logOut, { body: { refreshToken: tokens.refreshToken } }).catch(() => {});
  };
}
