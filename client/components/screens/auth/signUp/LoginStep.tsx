import type { Login } from "@outlend/shared/contracts/auth";
import { router } from "expo-router";
import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { Button } from "@/components/bases/Button";
import { FormIntro } from "@/components/bases/FormIntro";
import { EmailField } from "../EmailField";
import { PasswordField } from "../PasswordField";

interface Props {
  form: UseFormReturn<Login>;
  onSubmit(): void;
}

export function LoginStep({ form: { control, setFocus }, onSubmit }: Props): ReactNode {
  return (
    <>
      <FormIntro
        title="Let's get you set up"
        message="Any email works. Other students never see it."
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus("password")} />
      <PasswordField
        isNew
        control={control}
        name="password"
        label="Password"
        returnKeyType="next"
        onSubmitEditing={() => onSubmit()}
      />
      <Button
        variant="link"
        label="I already have an account"
        className="-ml-2 self-start"
        onPress={() => router.push("/sign-in")}
      />
    </>
  );
}
