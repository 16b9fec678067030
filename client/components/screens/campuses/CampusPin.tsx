import type { ListedCampus } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { CAMPUS_ICONS } from "@/components/cards/campusIcons";

/** From the lowest layer of the map to the highest. */
export const PIN_STYLES = ["dot", "count", "active"] as const;
export type PinStyle = (typeof PIN_STYLES)[number];

export function CampusPin({ campus, as }: { campus: ListedCampus; as: PinStyle }): ReactNode {
  const active = as === "active";
  return (
    <View collapsable={false} className="min-h-11 min-w-11 items-center justify-center">
      {as === "dot" ? (
        <View className="h-3.5 w-3.5 rounded-full border-2 border-surface bg-brand" />
      ) : (
        <View
          className={`flex-row items-center gap-1 rounded-full border border-brand px-2.5 py-1 ${active ? "bg-brand" : "bg-surface"}`}
        >
          <Icon name={CAMPUS_ICONS[campus.kind]} size={15} colour={active ? "on-fill" : "brand"} />
          <Text
            variant="label"
            maxFontSizeMultiplier={1.3}
            className={`font-semibold ${active ? "text-on-fill" : "text-brand"}`}
          >
            {campus.outfitCount}
          </Text>
        </View>
      )}
    </View>
  );
}
