import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { failureOf } from "./call";

export const MODERATOR_KEY = ["moderator"];

function showSignInIfEnded(error: Error): void {
  if (failureOf(error).code === "unauthenticated") queryClient.setQueryData(MODERATOR_KEY, null);
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: showSignInIfEnded }),
  mutationCache: new MutationCache({ onError: showSignInIfEnded }),
  defaultOptions: {
    // Nothing private outlasts its page, and a case never changes under a moderator's hands.
    queries: { gcTime: 0, refetchOnWindowFocus: false, retry: false, networkMode: "always" },
    // A decision made offline fails at once, and isn't sent later.
    mutations: { networkMode: "always" },
  },
});
