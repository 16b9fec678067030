import type { ReactNode } from "react";
import { View } from "react-native";
import { FieldError } from "@/components/bases/FieldError";
import { Text } from "@/components/bases/Text";

interface Props {
  label: string;
  hint: string;
  error?: string;
  /** The chips. */
  children: ReactNode;
}

export function ChipField({ label, hint, error, children }: Props): ReactNode {
  return (
    <View className="gap-0.5">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
      {error ? <FieldError message={error} /> : <Text variant="caption">{hint}</Text>}
    </View>
  );
}
