import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Chevron } from "./Chevron";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  title: string;
  detail?: string;
  /** The current choice, on the right. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?(): void;
}

const LAYOUT = "min-h-12 flex-row items-center gap-3 px-3 py-2.5";

export function Row(props: Props): ReactNode {
  const { title, detail, value, icon, leading, trailing, destructive, onPress } = props;
  const content = (
    <>
      {icon ? <Icon name={icon} colour={destructive ? "danger" : "ink"} /> : leading}
      <View className="flex-1">
        <Text className={destructive ? "font-medium text-danger" : "font-medium"}>{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {value ? (
        <Text numberOfLines={1} className="max-w-[55%] text-muted">
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Chevron />)}
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${LAYOUT} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
