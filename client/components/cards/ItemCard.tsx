import type { ItemSummary } from "@outlend/shared/contracts/items";
import { describeDistance } from "@outlend/shared/rules/distance";
import { sizePhrase } from "@outlend/shared/rules/lists";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/bases/Card";
import { Icon } from "@/components/bases/Icon";
import { Picture } from "@/components/bases/Picture";
import { Text } from "@/components/bases/Text";
import { formatPrice } from "@/format/money";
import { CAMPUS_ICONS } from "./campusIcons";

interface Props {
  item: ItemSummary;
  onPress(): void;
  /** A control over the photo's top right corner. */
  corner?: ReactNode;
}

export function ItemCard({ item, onPress, corner }: Props): ReactNode {
  return (
    <Card className="grow gap-0 p-0">
      <Pressable role="button" onPress={onPress} className="grow active:opacity-70">
        <View>
          <Picture url={item.coverUrl} className="aspect-[3/4]" />
          {item.distanceKm !== null && (
            <View className="absolute bottom-2 left-2 rounded-full bg-surface px-2 py-0.5">
              <Text className="font-medium text-xs">{describeDistance(item.distanceKm)}</Text>
            </View>
          )}
        </View>
        <View className="gap-0.5 p-2.5">
          <Text numberOfLines={1} className="font-semibold">
            {item.title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {[sizePhrase(item.size), item.label].filter(Boolean).join(" · ")}
          </Text>
          <Text className="font-bold text-lg leading-6 text-brand">
            {formatPrice(item.pricePerDayMinor, item.currency)}
            <Text variant="caption"> / day</Text>
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon name={CAMPUS_ICONS[item.campusKind]} size={13} colour="muted" />
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {item.campusName}
            </Text>
          </View>
        </View>
      </Pressable>
      <View className="absolute right-0.5 top-0.5">{corner}</View>
    </Card>
  );
}
