import type { ListedCampus } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { CAMPUS_ICONS } from "@/components/cards/campusIcons";

/** From the lowest layer of the map to the highest. */
export const PIN_STYLES = ["dot", "count", "active"] as const;
export type PinStyle = (typeof PIN_STYLES)[number];

const PILLS = {
  active: { box: "border-brand bg-brand", text: "text-on-fill", icon: "on-fill" },
  stocked: { box: "border-brand bg-surface", text: "text-brand", icon: "brand" },
  empty: { box: "border-line bg-surface", text: "text-muted", icon: "muted" },
} as const;

export function CampusPin({ campus, as }: { campus: ListedCampus; as: PinStyle }): ReactNode {
  const empty = campus.outfitCount === 0;
  const resting = empty ? PILLS.empty : PILLS.stocked;
  const { box, text, icon } = as === "active" ? PILLS.active : resting;
  return (
    <View collapsable={false} className="min-h-11 min-w-11 items-center justify-center">
      {as === "dot" ? (
        <View
          className={`h-3.5 w-3.5 rounded-full border-2 border-surface ${empty ? "bg-muted" : "bg-brand"}`}
        />
      ) : (
        <View className={`flex-row items-center gap-1 rounded-full border px-2.5 py-1 ${box}`}>
          <Icon name={CAMPUS_ICONS[campus.kind]} size={15} colour={icon} />
          <Text variant="label" maxFontSizeMultiplier={1.3} className={`font-semibold ${text}`}>
            {campus.outfitCount}
          </Text>
        </View>
      )}
    </View>
  );
}
