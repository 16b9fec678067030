import type { Newcomer } from "@outlend/shared/contracts/socialSignIn";
import { create } from "zustand";

interface SignUpState {
  /** Someone back from a social sign-in who has no account yet. */
  newcomer: Newcomer | null;
  /** True from the moment an account is made until Verify has opened. */
  verifyNext: boolean;
}

export const useSignUpStore = create<SignUpState>(() => ({ newcomer: null, verifyNext: false }));
