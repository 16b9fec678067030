import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/bases/IconButton";
import { Text } from "@/components/bases/Text";
import { goBack } from "./goBack";
import { HeaderFrame } from "./HeaderFrame";

interface Props {
  title: string;
  onBack?(): void;
  actions?: ReactNode;
  /** Below the title row, such as a search field or tabs. */
  children?: ReactNode;
}

export function BackHeader({ title, onBack = goBack, actions, children }: Props): ReactNode {
  return (
    <HeaderFrame>
      <View className="min-h-14 flex-row items-center gap-1 px-1.5">
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        <Text variant="heading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </HeaderFrame>
  );
}
