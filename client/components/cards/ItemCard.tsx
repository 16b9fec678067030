import type { ItemSummary } from "@outlend/shared/contracts/items";
import { describeDistance } from "@outlend/shared/rules/distance";
import { sizePhrase } from "@outlend/shared/rules/lists";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { CampusName } from "@/components/badges/CampusName";
import { PricePerDay } from "@/components/badges/PricePerDay";
import { Badge } from "@/components/bases/Badge";
import { Card } from "@/components/bases/Card";
import { Picture } from "@/components/bases/Picture";
import { Text } from "@/components/bases/Text";

/** Only a saved outfit can be unavailable: other lists leave those out. */
export type GridItem = ItemSummary & { available?: boolean };

interface Props {
  item: GridItem;
  /** The button over the photo's corner. */
  action: ReactNode;
}

export function ItemCard({ item, action }: Props): ReactNode {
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
          <PricePerDay minor={item.pricePerDayMinor} currency={item.currency} />
          <CampusName name={item.campusName} kind={item.campusKind} />
        </View>
      </Pressable>
      <View className="absolute right-0.5 top-0.5">{action}</View>
    </Card>
  );
}
