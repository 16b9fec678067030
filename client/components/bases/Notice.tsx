import type { ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { useReadAloud } from "@/hooks/app/useReadAloud";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

const ICONS: Record<Tone, IconName> = {
  brand: "information-circle",
  safety: "shield-checkmark",
  warning: "warning",
  danger: "alert-circle",
  neutral: "information-circle",
};

interface Props {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  trailing?: ReactNode;
  className?: string;
}

export function Notice({ tone, title, message, icon, trailing, className }: Props): ReactNode {
  const { role, text, tint } = TONES[tone];
  useReadAloud(tone === "danger" ? message : undefined);
  return (
    <View
      aria-live={tone === "danger" || tone === "warning" ? "polite" : "off"}
      className={twMerge("flex-row items-center gap-2.5 rounded-card px-3 py-2.5", tint, className)}
    >
      <Icon name={icon ?? ICONS[tone]} size={22} colour={role} />
      <View className="flex-1">
        {title ? (
          <Text variant="label" className={`font-semibold ${text}`}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" className={text}>
          {message}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
