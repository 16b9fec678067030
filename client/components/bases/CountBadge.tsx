import type { ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Text } from "./Text";

export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={twMerge(
        "min-h-5 min-w-5 items-center justify-center rounded-full bg-unread px-1.5",
        className,
      )}
    >
      <Text maxFontSizeMultiplier={1.2} className="font-semibold text-xs text-on-fill">
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
