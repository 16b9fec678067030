import type { ReactNode } from "react";
import { Controller, type Control } from "react-hook-form";
import { FormIntro } from "../FormIntro";
import { NameField } from "../NameField";
import type { AboutYou } from "./aboutYouSchema";
import { BirthdayField } from "./BirthdayField";

export function AboutYouStep({ control }: { control: Control<AboutYou> }): ReactNode {
  return (
    <>
      <FormIntro title="A bit about you" message="Use the name on your student card or photo ID." />
      <NameField control={control} name="displayName" />
      <Controller
        control={control}
        name="dob"
        render={({ field: { value, onChange }, fieldState }) => (
          <BirthdayField value={value} onChange={onChange} error={fieldState.error?.message} />
        )}
      />
    </>
  );
}
