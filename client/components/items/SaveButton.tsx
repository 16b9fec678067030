import type { ItemSummary } from "@outlend/shared/contracts/items";
import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { useIsSaved } from "@/hooks/saved/useIsSaved";
import { useSetSaved } from "@/hooks/saved/useSetSaved";

/** The heart that sits over an outfit's photo. */
export function SaveButton({ item }: { item: Pick<ItemSummary, "id" | "title"> }): ReactNode {
  const saved = useIsSaved(item.id);
  const { mutate: setSaved } = useSetSaved();

  function toggle(): void {
    selectionAsync();
    setSaved({ id: item.id, saved: !saved });
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={`Save ${item.title}`}
      aria-checked={saved}
      onPress={toggle}
      className="h-11 w-11 items-center justify-center active:opacity-70"
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-surface">
        <Icon name={saved ? "heart" : "heart-outline"} colour={saved ? "brand" : "ink"} />
      </View>
    </Pressable>
  );
}
