import type { Tokens } from "@outlend/shared/contracts/auth";
import { create } from "zustand";

interface SignInState {
  /** Null when signed out. */
  tokens: Tokens | null;
  setTokens(tokens: Tokens | null): void;
}

export const useSignInStore = create<SignInState>((set) => ({
  tokens: null,
  setTokens: (tokens) => set({ tokens }),
}));

/** Calls `forget` whenever the user goes from signed in to signed out. Gives the unsubscribe. */
export function onSignOut(forget: () => void): () => void {
  return useSignInStore.subscribe((now, before) => {
    if (before.tokens && !now.tokens) forget();
  });
}
