import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "@/components/bases/Text";

const SHAPE = "max-w-[82%] rounded-sheet px-3.5 py-2";

export function OwnText({ body }: { body: string }): ReactNode {
  return (
    <View className={`${SHAPE} rounded-br bg-brand`}>
      <Text selectable aria-label={`You: ${body}`} className="text-on-fill">
        {body}
      </Text>
    </View>
  );
}

interface Props {
  body: string;
  senderName: string;
  onReport(): void;
}

/** Plain text on purpose: a link or a number in a stranger's message is never made tappable. */
export function TheirText({ body, senderName, onReport }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${senderName}: ${body}`}
      accessibilityHint="Report this message or block its sender"
      onPress={() => onReport()}
      onLongPress={() => onReport()}
      className={`${SHAPE} rounded-bl border border-line bg-surface active:opacity-70`}
    >
      <Text>{body}</Text>
    </Pressable>
  );
}
