import type { ComponentProps, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { FormField } from "@/components/bases/FormField";

export function EmailField<Values extends FieldValues, Parsed>(
  props: Omit<ComponentProps<typeof FormField<Values, Parsed>>, "label">,
): ReactNode {
  return (
    <FormField
      label="Email"
      placeholder="you@example.com"
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...props}
    />
  );
}
