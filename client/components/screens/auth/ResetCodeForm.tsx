import { zodResolver } from "@hookform/resolvers/zod";
import { passwordResetSchema, RESET_CODE_MINUTES } from "@outlend/shared/contracts/passwords";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/bases/Button";
import { FormField } from "@/components/bases/FormField";
import { FormIntro } from "@/components/bases/FormIntro";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { BackHeader } from "@/components/header/BackHeader";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useBackButton } from "@/hooks/app/useBackButton";
import { useRequestReset } from "@/hooks/auth/useRequestReset";
import { useResetPassword } from "@/hooks/auth/useResetPassword";
import { showDone, showFailure } from "@/stores/snackbar";
import { PasswordField } from "./PasswordField";

export function ResetCodeForm({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const reset = useResetPassword();
  const resend = useRequestReset();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: "", password: "" },
  });
  const submit = handleSubmit((values) =>
    reset.mutate(values, { onError: (error) => showFieldErrors(error, setError) }),
  );
  useBackButton(onBack);

  function sendAnother(): void {
    resend.mutate(email, {
      onSuccess: () => showDone("Sent. Use the code in the newest email."),
      onError: showFailure,
    });
  }

  return (
    <ScrollScreen
      header={<BackHeader title="Reset password" onBack={onBack} />}
      footer={<SubmitButton label="Save and sign in" mutation={reset} onPress={submit} />}
    >
      <FormIntro
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_MINUTES} minutes.`}
      />
      <FormField
        control={control}
        name="code"
        label="Code"
        hint="Not there? Look in your junk folder."
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={() => submit()}
      />
      <Button
        variant="link"
        label="Send another code"
        className="-ml-2 self-start"
        busy={resend.isPending}
        onPress={sendAnother}
      />
    </ScrollScreen>
  );
}
