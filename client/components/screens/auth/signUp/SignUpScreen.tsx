import type { Newcomer } from "@outlend/shared/contracts/socialSignIn";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { StepProgress } from "@/components/bases/StepProgress";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { BackHeader } from "@/components/header/BackHeader";
import { useAskBeforeLeaving } from "@/hooks/app/useAskBeforeLeaving";
import { useBackButton } from "@/hooks/app/useBackButton";
import { AboutYouStep } from "./AboutYouStep";
import { AcceptTerms, JoiningStep } from "./JoiningStep";
import { LoginStep } from "./LoginStep";
import { useSignUpSteps } from "./useSignUpSteps";

export function SignUpScreen({ newcomer }: { newcomer?: Newcomer }): ReactNode {
  const { steps, step, goTo, submit, login, aboutYou, joining, signUp } = useSignUpSteps(newcomer);
  const position = steps.indexOf(step);
  const previous = steps[position - 1];
  const stepBack = previous && (() => goTo(previous));
  const changed = [login.formState.isDirty, aboutYou.formState.isDirty];

  useAskBeforeLeaving(changed.includes(true));
  useBackButton(useIsFocused() ? stepBack : undefined);

  return (
    <ScrollScreen
      header={
        <BackHeader title="Sign up" onBack={stepBack}>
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
      {step === "login" && <LoginStep form={login} onSubmit={submit} />}
      {step === "aboutYou" && <AboutYouStep form={aboutYou} />}
      {step === "joining" && <JoiningStep control={joining.control} />}
    </ScrollScreen>
  );
}
