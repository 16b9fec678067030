import { zodResolver } from "@hookform/resolvers/zod";
import { passwordChangeSchema } from "@outlend/shared/contracts/passwords";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Notice } from "@/components/bases/Notice";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { BackHeader } from "@/components/header/BackHeader";
import { goBack } from "@/components/header/goBack";
import { PasswordField } from "@/components/screens/auth/PasswordField";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useChangePassword } from "@/hooks/auth/useChangePassword";
import { showDone } from "@/stores/snackbar";

export function ChangePasswordScreen(): ReactNode {
  const change = useChangePassword();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", password: "" },
  });

  const submit = handleSubmit((passwords) =>
    change.mutate(passwords, {
      onSuccess() {
        showDone("Your password is changed.");
        goBack();
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );

  return (
    <ScrollScreen
      header={<BackHeader title="Change password" />}
      footer={<SubmitButton label="Save password" mutation={change} onPress={submit} />}
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        hint="Forgotten it? Sign out, then reset it from Sign in."
        returnKeyType="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={() => submit()}
      />
      <Notice
        tone="brand"
        message="You'll stay signed in here, and be signed out everywhere else."
      />
    </ScrollScreen>
  );
}
