import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/bases/Text";
import { HeaderFrame } from "./HeaderFrame";

interface Props {
  title: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({ title, actions, children }: Props): ReactNode {
  return (
    <HeaderFrame>
      <View className="min-h-14 flex-row items-center pl-4 pr-1.5">
        <Text variant="title" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </HeaderFrame>
  );
}
