import type { Newcomer } from "@outlend/shared/contracts/socialSignIn";
import { Stack, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { StepProgress } from "@/components/bases/StepProgress";
import { BackHeader } from "@/components/header/BackHeader";
import { goBack } from "@/components/header/goBack";
import { useBackButton } from "@/hooks/app/useBackButton";
import { askToConfirm } from "@/stores/confirmation";
import { SubmitButton } from "../SubmitButton";
import { AboutYouStep } from "./AboutYouStep";
import { AcceptTerms, JoiningStep } from "./JoiningStep";
import { LoginStep } from "./LoginStep";
import { useSignUpSteps } from "./useSignUpSteps";

const LEAVE = {
  title: "Leave sign-up?",
  message: "What you've typed won't be kept.",
  action: "Leave",
  dismiss: "Keep going",
};

export function SignUpScreen({ newcomer }: { newcomer?: Newcomer }): ReactNode {
  const { steps, step, goTo, submit, login, aboutYou, joining, signUp } = useSignUpSteps(newcomer);
  const position = steps.indexOf(step);
  const started = [login, aboutYou].map((form) => form.formState.isDirty).includes(true);

  async function back(): Promise<void> {
    const previous = steps[position - 1];
    if (previous) goTo(previous);
    else if (!started || (await askToConfirm(LEAVE))) goBack();
  }
  useBackButton(useIsFocused() ? back : undefined);

  return (
    <ScrollScreen
      header={
        <BackHeader title="Sign up" onBack={back}>
          <StepProgress step={position + 1} count={steps.length} />
        </BackHeader>
      }
      footer={
        step === "joining" ? (
          <>
            <AcceptTerms control={joining.control} />
            <SubmitButton label="Create account" mutation={signUp} onPress={submit} />
          </>
        ) : (
          <Button label="Continue" onPress={submit} />
        )
      }
    >
      <Stack.Screen options={{ gestureEnabled: !started }} />
      {step === "login" && <LoginStep form={login} onSubmit={submit} />}
      {step === "aboutYou" && <AboutYouStep control={aboutYou.control} />}
      {step === "joining" && <JoiningStep control={joining.control} />}
    </ScrollScreen>
  );
}
