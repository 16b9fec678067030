import { zodResolver } from "@hookform/resolvers/zod";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { DELETION_EFFECTS } from "@outlend/shared/legal/accountDeletion";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Notice } from "@/components/bases/Notice";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { BackHeader } from "@/components/header/BackHeader";
import { PasswordField } from "@/components/screens/auth/PasswordField";
import { LegalSectionCard } from "@/components/screens/legal/LegalSectionCard";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useAccount } from "@/hooks/auth/useAccount";
import { useDeleteAccount } from "@/hooks/auth/useDeleteAccount";
import { askToConfirm } from "@/stores/confirmation";
import { UnpaidEarnings } from "./UnpaidEarnings";

export function DeleteAccountForm(): ReactNode {
  const { hasPassword } = useAccount();
  const deletion = useDeleteAccount();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(accountEndpoints.delete.body),
    defaultValues: { password: hasPassword ? "" : undefined },
  });

  const submit = handleSubmit(async (body) => {
    const confirmed = await askToConfirm({
      title: "Delete your account?",
      message: "It happens straight away, and we can't bring it back.",
      action: "Delete for good",
      dismiss: "Keep my account",
      destructive: true,
    });
    if (confirmed) deletion.mutate(body, { onError: (error) => showFieldErrors(error, setError) });
  });

  return (
    <ScrollScreen
      header={<BackHeader title="Delete account" />}
      footer={
        <SubmitButton
          variant="destructive"
          label="Delete my account"
          mutation={deletion}
          onPress={submit}
        />
      }
    >
      <Notice tone="warning" message="This happens straight away, and can't be undone." />
      <UnpaidEarnings />
      {hasPassword && (
        <PasswordField
          control={control}
          name="password"
          label="Password"
          hint="So we know it's really you."
          returnKeyType="done"
        />
      )}
      {DELETION_EFFECTS.map((section) => (
        <LegalSectionCard key={section.heading} section={section} />
      ))}
    </ScrollScreen>
  );
}
