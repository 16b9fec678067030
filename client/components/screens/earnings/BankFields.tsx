import type { BankAccount } from "@outlend/shared/contracts/earnings";
import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { FormField } from "@/components/bases/FormField";

/** The bank account of the form above it. `hint` says what is kept of it. */
export function BankFields({ hint }: { hint: string }): ReactNode {
  const { control, setFocus } = useFormContext<BankAccount>();
  return (
    <>
      <FormField
        control={control}
        name="accountName"
        label="Name on the account"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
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
        onSubmitEditing={() => setFocus("accountNumber")}
      />
      <FormField
        control={control}
        name="accountNumber"
        label="Account number"
        hint={hint}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}
