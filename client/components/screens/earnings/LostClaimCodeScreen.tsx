import { zodResolver } from "@hookform/resolvers/zod";
import { claimCodeRequestSchema } from "@outlend/shared/contracts/earnings";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/bases/Button";
import { FormIntro } from "@/components/bases/FormIntro";
import { NextStep } from "@/components/bases/NextStep";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { BackHeader } from "@/components/header/BackHeader";
import { goBack } from "@/components/header/goBack";
import { EmailField } from "@/components/screens/auth/EmailField";
import { useRequestClaimCode } from "@/hooks/earnings/useRequestClaimCode";

export function LostClaimCodeScreen(): ReactNode {
  const request = useRequestClaimCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(claimCodeRequestSchema),
    defaultValues: { email: "" },
  });
  const submit = handleSubmit(({ email }) => request.mutate(email));
  const header = <BackHeader title="Claim earnings" />;

  if (request.isSuccess) {
    return (
      <ScrollScreen header={header} footer={<Button label="Enter the code" onPress={goBack} />}>
        <NextStep
          icon="mail-outline"
          title="Check your email"
          message={`If we owe money to ${request.variables}, a new code is on its way there.`}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={<SubmitButton label="Email me a code" mutation={request} onPress={submit} />}
    >
      <FormIntro title="Get another code" message="Enter the email that your account had." />
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </ScrollScreen>
  );
}
