import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

function initialsOf(name: string): string {
  const words = name.replace(/^the /i, "").match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join("")
    .toUpperCase();
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-brand-tint"
      style={{ width: size, height: size }}
    >
      <Text
        variant="inline"
        allowFontScaling={false}
        className="font-semibold text-brand"
        style={{ fontSize: size * 0.36 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
