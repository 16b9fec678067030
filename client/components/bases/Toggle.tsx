import type { ReactNode } from "react";
import { Switch } from "react-native";
import { useColours } from "@/hooks/app/useColours";

interface Props {
  /** What a screen reader says. */
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  disabled?: boolean;
}

export function Toggle({ label, on, onChange, disabled }: Props): ReactNode {
  const colours = useColours();
  return (
    <Switch
      accessible
      // React Native's Switch ignores `aria-label`.
      accessibilityLabel={label}
      aria-checked={on}
      value={on}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={12}
      trackColor={{ true: colours.brand, false: colours.muted }}
      thumbColor={colours.surface}
    />
  );
}
