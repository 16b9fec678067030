import { tokensSchema } from "@outlend/shared/contracts/auth";
import { useEffect, useState } from "react";
import { useServices } from "@/services/services";
import { useSignInStore } from "@/stores/signIn";

export const TOKENS_KEY = "outlend.tokens";

/** Restores the sign-in from secure storage and keeps it there. True once it has been read. */
export function useStoredTokens(): boolean {
  const { secureStorage, crashReports } = useServices();
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    secureStorage
      .read(TOKENS_KEY)
      .then((stored) => {
        if (stored) useSignInStore.getState().setTokens(tokensSchema.parse(JSON.parse(stored)));
      })
      .catch(crashReports.report)
      .finally(() => setRestored(true));

    return useSignInStore.subscribe(({ tokens }) => {
      const saved = tokens
        ? secureStorage.write(TOKENS_KEY, JSON.stringify(tokens))
        : secureStorage.erase(TOKENS_KEY);
      saved.catch(crashReports.report);
    });
  }, [secureStorage, crashReports]);

  return restored;
}
