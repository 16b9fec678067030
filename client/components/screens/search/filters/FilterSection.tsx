import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/bases/Text";

interface Props {
  title: string;
  /** What is chosen, beside the title. */
  summary?: string;
  children: ReactNode;
}

export function FilterSection({ title, summary, children }: Props): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <Text variant="subheading">{title}</Text>
        <Text variant="detail" numberOfLines={1} className="flex-1 text-right">
          {summary}
        </Text>
      </View>
      {children}
    </View>
  );
}
