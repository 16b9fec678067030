import { zodResolver } from "@hookform/resolvers/zod";
import { bankAccountSchema } from "@outlend/shared/contracts/earnings";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { FormField } from "@/components/bases/FormField";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { BackHeader } from "@/components/header/BackHeader";
import { SubmitButton } from "@/components/screens/auth/SubmitButton";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useAskBeforeLeaving } from "@/hooks/app/useAskBeforeLeaving";
import { useSetPayoutAccount } from "@/hooks/earnings/useSetPayoutAccount";
import { showDone } from "@/stores/snackbar";
import { CurrentPayoutAccount } from "./CurrentPayoutAccount";

export function PayoutAccountScreen(): ReactNode {
  const save = useSetPayoutAccount();
  const { control, handleSubmit, setError, setFocus, reset, formState } = useForm({
    resolver: zodResolver(bankAccountSchema),
    defaultValues: { accountName: "", bankCode: "", accountNumber: "" },
  });
  useAskBeforeLeaving(formState.isDirty);

  const send = handleSubmit((account) =>
    save.mutate(account, {
      onSuccess() {
        Keyboard.dismiss();
        reset();
        showDone("Payout account saved");
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );

  return (
    <ScrollScreen
      header={<BackHeader title="Payout account" />}
      footer={<SubmitButton label="Save account" mutation={save} onPress={send} />}
    >
      <CurrentPayoutAccount />
      <FormField
        control={control}
        name="accountName"
        label="Name on the account"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("bankCode")}
      />
      <FormField
        control={control}
        name="bankCode"
        label="BSB"
        placeholder="6 digits"
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("accountNumber")}
      />
      <FormField
        control={control}
        name="accountNumber"
        label="Account number"
        hint="Outlend keeps only the last four digits, and emails you whenever the account changes."
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
      />
    </ScrollScreen>
  );
}
