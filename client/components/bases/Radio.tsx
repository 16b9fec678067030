import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  chosen: boolean;
  onChoose(): void;
}

/** One choice in a view whose role is "radiogroup". */
export function Radio({ label, chosen, onChoose }: Props): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={() => onChoose()}
      className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <Icon
        name={chosen ? "radio-button-on" : "radio-button-off"}
        size={24}
        colour={chosen ? "brand" : "muted"}
      />
      <Text className="flex-1">{label}</Text>
    </Pressable>
  );
}
