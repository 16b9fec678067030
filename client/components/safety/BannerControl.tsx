import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "@/components/bases/Icon";

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  index: number;
  count: number;
}

/** The banner's one button, over a dot for each tip. */
export function BannerControl({ icon, label, onPress, index, count }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center gap-1.5 active:opacity-60"
    >
      <Icon name={icon} size={16} colour="safety" />
      <View className="flex-row gap-0.5">
        {Array.from({ length: count }, (_, dot) => (
          <View
            key={dot}
            className={`h-1 w-1 rounded-full bg-safety ${dot === index ? "opacity-100" : "opacity-30"}`}
          />
        ))}
      </View>
    </Pressable>
  );
}
