import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { NextStep } from "@/components/bases/NextStep";
import { PagedList } from "@/components/bases/PagedList";
import { ItemCard } from "@/components/cards/ItemCard";
import { useStoreItems } from "@/hooks/stores/useStoreItems";

export function StoreItems({
  storeId,
  header,
}: {
  storeId: string;
  header: ReactElement;
}): ReactNode {
  const items = useStoreItems(storeId);
  return (
    <PagedList
      query={items}
      numColumns={2}
      ListHeaderComponent={header}
      empty={
        <NextStep
          icon="shirt-outline"
          title="Nothing on the rail"
          message="This store has no outfits to borrow just now. Check back soon."
        />
      }
      renderItem={({ item, index }) => (
        <View className={index % 2 === 0 ? "pr-1.5" : "pl-1.5"}>
          <ItemCard item={item} onPress={() => router.push(`/item/${item.id}`)} />
        </View>
      )}
    />
  );
}
