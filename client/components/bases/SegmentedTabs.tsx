import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";
import { CountBadge } from "./CountBadge";
import { Text } from "./Text";

interface Props<Value extends string> {
  tabs: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

/** Sits along the bottom edge of a header. */
export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row px-4">
      {tabs.map((tab) => (
        <Pressable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          className={twMerge(
            "min-h-11 flex-1 flex-row items-center justify-center gap-1.5 border-b-2 active:opacity-60",
            tab.value === value ? "border-brand" : "border-surface",
          )}
        >
          <Text
            maxFontSizeMultiplier={1.4}
            className={tab.value === value ? "font-semibold text-brand" : "font-medium text-muted"}
          >
            {tab.label}
          </Text>
          <CountBadge count={tab.count ?? 0} />
        </Pressable>
      ))}
    </View>
  );
}
