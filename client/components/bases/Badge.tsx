import type { ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone, icon, className }: Props): ReactNode {
  const { role, text, tint } = TONES[tone];
  return (
    <View
      className={twMerge("flex-row items-center gap-1 rounded-full px-2.5 py-1", tint, className)}
    >
      {icon && <Icon name={icon} size={14} colour={role} />}
      <Text variant="caption" className={`font-medium ${text}`}>
        {label}
      </Text>
    </View>
  );
}
