import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

export function FormIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="gap-1 pt-1">
      <Text variant="title">{title}</Text>
      <Text className="text-muted">{message}</Text>
    </View>
  );
}
