import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { Text } from "./Text";

const CHECKED = { brand: "border-brand bg-brand", safety: "border-safety bg-safety" };

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  tone?: keyof typeof CHECKED;
  error?: string;
}

export function Checkbox({ label, checked, onChange, tone = "brand", error }: Props): ReactNode {
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-checked={checked}
        accessibilityHint={error}
        onPress={() => onChange(!checked)}
        className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60"
      >
        <View
          className={twMerge(
            "h-6 w-6 items-center justify-center rounded-md border-2",
            checked ? CHECKED[tone] : "border-muted bg-surface",
            error && !checked && "border-danger bg-danger-tint",
          )}
        >
          {checked && <Icon name="checkmark" size={18} colour="on-fill" />}
        </View>
        <Text className="flex-1">{label}</Text>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}
