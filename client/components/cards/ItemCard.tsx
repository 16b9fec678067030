import type { ItemSummary } from "@outlend/shared/contracts/items";
import { describeDistance } from "@outlend/shared/rules/distance";
import { sizePhrase } from "@outlend/shared/rules/lists";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Badge } from "@/components/bases/Badge";
import { Card } from "@/components/bases/Card";
import { Icon } from "@/components/bases/Icon";
import { Picture } from "@/components/bases/Picture";
import { Text } from "@/components/bases/Text";
import { formatPrice } from "@/format/money";
import { CAMPUS_ICONS } from "./campusIcons";
import { SaveButton } from "./SaveButton";

/** Only a saved outfit can be unavailable: other lists leave those out. */
export type GridItem = ItemSummary & { available?: boolean };

export function ItemCard({ item }: { item: GridItem }): ReactNode {
  return (
    <Card className="grow gap-0 p-0">
      <Pressable
        role="button"
        onPress={() => router.push(`/item/${item.id}`)}
        className="grow active:opacity-70"
      >
        <View>
          <Picture url={item.coverUrl} className="aspect-[3/4]" />
          {item.available === false && (
            <Badge tone="warning" label="Paused" className="absolute left-2 top-2.5" />
          )}
          {item.distanceKm !== null && (
            <View className="absolute bottom-2 left-2 rounded-full bg-surface px-2 py-0.5">
              <Text className="font-medium text-xs">{describeDistance(item.distanceKm)}</Text>
            </View>
          )}
        </View>
        <View className="grow gap-0.5 p-2.5">
          <Text numberOfLines={2} className="grow font-semibold text-[15px] leading-5">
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
      <View className="absolute right-0.5 top-0.5">
        <SaveButton item={item} />
      </View>
    </Card>
  );
}
