import type { ItemSummary } from "@outlend/shared/contracts/items";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/bases/IconButton";
import { Text } from "@/components/bases/Text";
import { SaveButton } from "@/components/items/SaveButton";
import { goBack } from "@/components/header/goBack";
import { useColours } from "@/hooks/app/useColours";

export const HEADER_HEIGHT = 60;

interface Props {
  item: ItemSummary;
  /** Once the photos have scrolled away, it is an ordinary header. */
  solid: boolean;
  onReport?(): void;
}

export function ItemHeader({ item, solid, onReport }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const { surface } = useColours();
  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 border-line ${solid ? "border-b bg-surface" : ""}`}
      style={{ paddingTop: top }}
    >
      {/* Keeps the status bar readable over any photo. */}
      <LinearGradient
        colors={[`${surface}CC`, `${surface}00`]}
        style={{ position: "absolute", top: 0, width: "100%", height: top }}
      />
      <View className="flex-row items-center gap-2 px-4" style={{ height: HEADER_HEIGHT }}>
        <IconButton icon="chevron-back" label="Back" className="bg-surface" onPress={goBack} />
        <View className="flex-1">
          {solid && (
            <Text variant="heading" numberOfLines={1}>
              {item.title}
            </Text>
          )}
        </View>
        <View className="rounded-full bg-surface">
          <SaveButton item={item} />
        </View>
        {onReport && (
          <IconButton
            icon="flag-outline"
            label="Report or block"
            className="bg-surface"
            onPress={onReport}
          />
        )}
      </View>
    </View>
  );
}
