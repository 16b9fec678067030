import type { Item } from "@outlend/shared/contracts/items";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Card } from "@/components/bases/Card";
import { Chevron } from "@/components/bases/Chevron";
import { PersonHeading } from "@/components/cards/PersonHeading";

export function StoreLink({ item }: { item: Item }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/store/${item.storeId}`)}
      className="active:opacity-60"
    >
      <Card className="py-2.5">
        <PersonHeading
          name={item.storeName}
          person={item.lister}
          detail={item.campusName}
          trailing={<Chevron />}
        />
      </Card>
    </Pressable>
  );
}
