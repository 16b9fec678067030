import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSignUpStore } from "@/stores/signUp";
import { SignUpScreen } from "./SignUpScreen";

/** The steps that are left after a first social sign-in. */
export function FinishSignUpScreen(): ReactNode {
  const [newcomer] = useState(useSignUpStore.getState().newcomer);
  return newcomer ? <SignUpScreen newcomer={newcomer} /> : <Redirect href="/welcome" />;
}
