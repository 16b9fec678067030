import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { TONES, type Tone } from "./tones";

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = "brand", size = 40 }: Props): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].tint}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} colour={TONES[tone].role} />
    </View>
  );
}
