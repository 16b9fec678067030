import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PricePerDay } from "@/components/badges/PricePerDay";
import { Button } from "@/components/bases/Button";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { NotLoadedScreen } from "@/components/bases/NotLoadedScreen";
import { RowGroup } from "@/components/bases/RowGroup";
import { Skeleton, SkeletonRows } from "@/components/bases/Skeleton";
import { useOnline } from "@/hooks/app/useOnline";
import { useItem } from "@/hooks/items/useItem";
import { OFFLINE_OBSTACLE } from "@/hooks/items/useRequestObstacle";
import { useCachedSummary } from "@/hooks/search/useCachedSummary";
import { ItemFrame } from "./ItemFrame";
import { ItemPage } from "./ItemPage";
import { PickUpRow } from "./PickUpRow";
import { PriceBar } from "./PriceBar";

function ItemSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Skeleton className="aspect-square" />
      <Skeleton className="h-6 w-3/5" />
      <SkeletonRows count={2} />
    </View>
  );
}

export function ItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useItem(id);
  const summary = useCachedSummary(id);
  const online = useOnline();
  // An outfit that has since been removed or blocked mustn't linger from the cache.
  const gone = item.error?.code === "not_found";

  if (item.data && !gone) return <ItemPage key={id} item={item.data} onRefresh={item.refetch} />;
  if (summary && !gone) {
    const footer = (
      <PriceBar
        price={<PricePerDay minor={summary.pricePerDayMinor} currency={summary.currency} />}
        obstacle={online ? null : OFFLINE_OBSTACLE}
      >
        <Button label="Request" disabled onPress={item.refetch} />
      </PriceBar>
    );
    return (
      <ItemFrame item={summary} photoUrls={[summary.coverUrl]} footer={footer}>
        {online ? (
          <NotLoaded query={item} skeleton={<SkeletonRows count={2} />} />
        ) : (
          <RowGroup>
            <PickUpRow item={summary} />
          </RowGroup>
        )}
      </ItemFrame>
    );
  }
  return <NotLoadedScreen title="Outfit" query={item} skeleton={<ItemSkeleton />} />;
}
