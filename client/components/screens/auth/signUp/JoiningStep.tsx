import type { ReactNode } from "react";
import { Controller, type Control } from "react-hook-form";
import { Checkbox } from "@/components/bases/Checkbox";
import { FormIntro } from "@/components/bases/FormIntro";
import { SafetyReminder } from "@/components/safety/SafetyReminder";
import { LinkGroup } from "@/components/screens/profile/LinkGroup";
import { LEGAL_LINKS } from "@/components/screens/profile/settingsGroups";
import { OwnCampusField } from "../OwnCampusField";
import type { Joining } from "./useSignUpSteps";

export function JoiningStep({ control }: { control: Control<Joining> }): ReactNode {
  return (
    <>
      <FormIntro title="Where do you study?" message="We'll show you the closest outfits first." />
      <OwnCampusField control={control} name="campus" />
      <SafetyReminder moment="signUp" />
      <LinkGroup links={LEGAL_LINKS} />
    </>
  );
}

/** Pinned beside the button, so that a small phone never hides why it won't go on. */
export function AcceptTerms({ control }: { control: Control<Joining> }): ReactNode {
  return (
    <Controller
      control={control}
      name="acceptedTerms"
      render={({ field, fieldState }) => (
        <Checkbox
          label="I accept the terms and privacy policy"
          checked={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
