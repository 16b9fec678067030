import { publicName } from "@outlend/shared/rules/people";
import type { ComponentProps, ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { FormField } from "@/components/bases/FormField";

export function NameField<Values extends FieldValues, Parsed>(
  props: Omit<ComponentProps<typeof FormField<Values, Parsed>>, "label">,
): ReactNode {
  const shown = publicName(useWatch({ control: props.control, name: props.name }));
  return (
    <FormField
      label="Full name"
      hint={
        shown ? `Others will see “${shown}”` : "Others see only your first name and last initial."
      }
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
