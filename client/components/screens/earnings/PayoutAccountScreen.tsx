import { zodResolver } from "@hookform/resolvers/zod";
import { bankAccountSchema } from "@outlend/shared/contracts/earnings";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { BackHeader } from "@/components/header/BackHeader";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useAskBeforeLeaving } from "@/hooks/app/useAskBeforeLeaving";
import { useSetPayoutAccount } from "@/hooks/earnings/useSetPayoutAccount";
import { showDone } from "@/stores/snackbar";
import { BankFields } from "./BankFields";
import { CurrentPayoutAccount } from "./CurrentPayoutAccount";

export function PayoutAccountScreen(): ReactNode {
  const save = useSetPayoutAccount();
  const form = useForm({
    resolver: zodResolver(bankAccountSchema),
    defaultValues: { accountName: "", bankCode: "", accountNumber: "" },
  });
  useAskBeforeLeaving(form.formState.isDirty);

  const send = form.handleSubmit((account) =>
    save.mutate(account, {
      onSuccess() {
        Keyboard.dismiss();
        form.reset();
        showDone("Payout account saved");
      },
      onError: (error) => showFieldErrors(error, form.setError),
    }),
  );

  return (
    <ScrollScreen
      header={<BackHeader title="Payout account" />}
      footer={<SubmitButton label="Save account" mutation={save} onPress={send} />}
    >
      <CurrentPayoutAccount />
      <FormProvider {...form}>
        <BankFields hint="Outlend keeps only the last four digits, and emails you whenever the account changes." />
      </FormProvider>
    </ScrollScreen>
  );
}
