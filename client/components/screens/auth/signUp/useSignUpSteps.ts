import { zodResolver } from "@hookform/resolvers/zod";
import { newLoginSchema, newStudentSchema, type Login } from "@outlend/shared/contracts/auth";
import { campusSchema } from "@outlend/shared/contracts/campuses";
import type { Newcomer } from "@outlend/shared/contracts/socialSignIn";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import type { ApiError } from "@/api/ApiError";
import { useMarket } from "@/hooks/app/useMarket";
import { useSignUp } from "@/hooks/auth/useSignUp";
import { showFailure } from "@/stores/snackbar";
import { aboutYouSchema, toDate, type AboutYou } from "./aboutYouSchema";

const joiningSchema = z.object({
  campus: campusSchema.nullable(),
  acceptedTerms: z.boolean().pipe(newStudentSchema.shape.acceptedTerms),
});
export type Joining = z.input<typeof joiningSchema>;

type Step = "login" | "aboutYou" | "joining";

interface SignUpSteps {
  steps: Step[];
  step: Step;
  goTo(step: Step): void;
  /** Checks this step, then opens the next or creates the account. */
  submit(): void;
  login: UseFormReturn<Login>;
  aboutYou: UseFormReturn<AboutYou>;
  joining: UseFormReturn<Joining>;
  signUp: ReturnType<typeof useSignUp>;
}

/** One form a step, held here so that going back loses nothing. A newcomer needs no login. */
export function useSignUpSteps(newcomer: Newcomer | undefined): SignUpSteps {
  const steps: Step[] = newcomer ? ["aboutYou", "joining"] : ["login", "aboutYou", "joining"];
  const [step, goTo] = useState<Step>(newcomer ? "aboutYou" : "login");
  const signUp = useSignUp();
  const login = useForm<Login>({
    resolver: zodResolver(newLoginSchema),
    defaultValues: { email: "", password: "" },
  });
  const aboutYou = useForm<AboutYou>({
    resolver: zodResolver(aboutYouSchema(useMarket())),
    defaultValues: {
      displayName: newcomer?.suggestedName ?? "",
      dob: { day: "", month: "", year: "" },
    },
  });
  const joining = useForm<Joining>({
    resolver: zodResolver(joiningSchema),
    defaultValues: { campus: null, acceptedTerms: false },
  });

  function returnToFault(error: ApiError): void {
    const { email, displayName, dob, campusId } = error.fields;
    if (displayName) aboutYou.setError("displayName", { message: displayName });
    if (dob) aboutYou.setError("dob", { message: dob });
    if (campusId) joining.setError("campus", { message: campusId });
    if (email) login.setError("email", { message: email });

    if (displayName || dob) goTo("aboutYou");
    else if (email && newcomer) showFailure(error);
    else if (email) goTo("login");
  }

  function createAccount({ campus }: Joining): void {
    const { displayName, dob } = aboutYou.getValues();
    const wayIn = newcomer ? { signUpToken: newcomer.signUpToken } : login.getValues();
    signUp.mutate(
      { ...wayIn, displayName, dob: toDate(dob), campusId: campus?.id, acceptedTerms: true },
      { onError: returnToFault },
    );
  }

  const submit = {
    login: login.handleSubmit(() => goTo("aboutYou")),
    aboutYou: aboutYou.handleSubmit(() => goTo("joining")),
    joining: joining.handleSubmit(createAccount),
  }[step];

  return { steps, step, goTo, submit, login, aboutYou, joining, signUp };
}
