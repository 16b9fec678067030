import { router } from "expo-router";
import { useEffect } from "react";
import { useSignUpStore } from "@/stores/signUp";

/** Opens Verify over the tabs for a new account. That link exists only once they are mounted. */
export function useVerifyAfterSignUp(): void {
  useEffect(() => {
    if (!useSignUpStore.getState().verifyNext) return;
    useSignUpStore.setState({ verifyNext: false });
    router.push("/verify");
  }, []);
}
