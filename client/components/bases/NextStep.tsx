import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";
import type { Tone } from "./tones";

interface Props {
  /** Left out where room is short, which also tightens the margins. */
  icon?: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen or a list that has nothing else to show, and says what to do next. */
export function NextStep({ icon, title, message, tone, children }: Props): ReactNode {
  return (
    <View className={`grow items-center justify-center ${icon ? "gap-2 p-4" : "gap-0.5 py-1"}`}>
      {icon && <IconCircle icon={icon} tone={tone} size={72} />}
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      {children ? <View className="mt-3 w-full gap-2">{children}</View> : null}
    </View>
  );
}
