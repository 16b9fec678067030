import type { ReactNode } from "react";
import { Controller, type UseFormReturn } from "react-hook-form";
import { FormIntro } from "@/components/bases/FormIntro";
import { NameField } from "../NameField";
import type { AboutYou } from "./aboutYouSchema";
import { BirthdayField } from "./BirthdayField";

export function AboutYouStep({ form }: { form: UseFormReturn<AboutYou> }): ReactNode {
  return (
    <>
      <FormIntro title="A bit about you" message="Use the name on your student card or photo ID." />
      <NameField
        control={form.control}
        name="displayName"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("dob")}
      />
      <Controller
        control={form.control}
        name="dob"
        render={({ field, fieldState }) => (
          <BirthdayField {...field} error={fieldState.error?.message} />
        )}
      />
    </>
  );
}
