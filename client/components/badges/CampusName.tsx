import type { CampusKind } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { CAMPUS_ICONS } from "@/components/cards/campusIcons";

export function CampusName({ name, kind }: { name: string; kind: CampusKind }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={CAMPUS_ICONS[kind]} size={13} colour="muted" />
      <Text variant="caption" numberOfLines={1} className="flex-1">
        {name}
      </Text>
    </View>
  );
}
