import type { ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { FieldError } from "./FieldError";
import { InputBox, type InputBoxProps } from "./InputBox";
import { Text } from "./Text";

export interface TextFieldProps extends InputBoxProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, className, ...props }: TextFieldProps): ReactNode {
  return (
    <View className={twMerge("gap-1.5", className)}>
      <Text variant="label">{label}</Text>
      <InputBox aria-label={label} invalid={Boolean(error)} {...props} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
      <FieldError message={error} />
    </View>
  );
}
