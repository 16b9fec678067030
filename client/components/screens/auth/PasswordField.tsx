import { MIN_PASSWORD_LENGTH } from "@outlend/shared/contracts/auth";
import { useState, type ComponentProps, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { FormField } from "@/components/bases/FormField";
import { IconButton } from "@/components/bases/IconButton";

/** `isNew` states the rule, and has the phone offer to make and keep the password. */
export function PasswordField<Values extends FieldValues, Parsed>({
  isNew,
  ...props
}: ComponentProps<typeof FormField<Values, Parsed>> & { isNew?: boolean }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      trailing={
        <IconButton
          icon={shown ? "eye-off-outline" : "eye-outline"}
          label={shown ? "Hide password" : "Show password"}
          colour="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
