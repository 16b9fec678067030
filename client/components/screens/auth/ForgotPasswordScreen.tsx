import { zodResolver } from "@hookform/resolvers/zod";
import { resetRequestSchema } from "@outlend/shared/contracts/passwords";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormIntro } from "@/components/bases/FormIntro";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { BackHeader } from "@/components/header/BackHeader";
import { useRequestReset } from "@/hooks/auth/useRequestReset";
import { EmailField } from "./EmailField";
import { ResetCodeForm } from "./ResetCodeForm";

export function ForgotPasswordScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string }>();
  const request = useRequestReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: params.email ?? "" },
  });
  const submit = handleSubmit(({ email }) => request.mutate(email));

  if (request.isSuccess) return <ResetCodeForm email={request.variables} onBack={request.reset} />;
  return (
    <ScrollScreen
      header={<BackHeader title="Reset password" />}
      footer={<SubmitButton label="Email me a code" mutation={request} onPress={submit} />}
    >
      <FormIntro
        title="It happens to everyone"
        message="Enter the email you signed up with, and we'll send a code to set a new password."
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </ScrollScreen>
  );
}
