import { zodResolver } from "@hookform/resolvers/zod";
import { earningsClaimSchema } from "@outlend/shared/contracts/earnings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Button } from "@/components/bases/Button";
import { FormField } from "@/components/bases/FormField";
import { FormIntro } from "@/components/bases/FormIntro";
import { NextStep } from "@/components/bases/NextStep";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { BackHeader } from "@/components/header/BackHeader";
import { goBack } from "@/components/header/goBack";
import { formatAmount } from "@/format/money";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useClaimEarnings } from "@/hooks/earnings/useClaimEarnings";
import { BankFields } from "./BankFields";

export function ClaimEarningsScreen(): ReactNode {
  const claim = useClaimEarnings();
  const form = useForm({
    resolver: zodResolver(earningsClaimSchema),
    defaultValues: { code: "", accountName: "", bankCode: "", accountNumber: "" },
  });
  const submit = form.handleSubmit((values) =>
    claim.mutate(values, { onError: (error) => showFieldErrors(error, form.setError) }),
  );
  const header = <BackHeader title="Claim earnings" />;

  if (claim.data) {
    return (
      <ScrollScreen header={header} footer={<Button label="Done" onPress={goBack} />}>
        <NextStep
          icon="checkmark"
          tone="safety"
          title={`${formatAmount(claim.data.pendingMinor, claim.data.currency)} is on its way`}
          message="If it hasn't arrived in a week, check your bank details and use the code again."
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={<SubmitButton label="Send my earnings" mutation={claim} onPress={submit} />}
    >
      <FormIntro
        title="It's still yours"
        message="If you deleted your account before you were paid, we emailed you a code."
      />
      <FormField
        control={form.control}
        name="code"
        label="Code"
        placeholder="Paste it here"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("accountName")}
      />
      <Button
        variant="link"
        label="Lost your code?"
        className="-ml-2 -mt-2 self-start"
        onPress={() => router.push("/lost-claim-code")}
      />
      <FormProvider {...form}>
        <BankFields hint="These go to our payment provider. Outlend doesn't keep the numbers." />
      </FormProvider>
    </ScrollScreen>
  );
}
