import type { ListedCampus } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { CAMPUS_ICONS } from "@/components/cards/campusIcons";

const LOOKS = {
  active: { box: "border-brand bg-brand", text: "text-on-fill", icon: "on-fill" },
  stocked: { box: "border-brand bg-surface", text: "text-brand", icon: "brand" },
  empty: { box: "border-line bg-surface", text: "text-muted", icon: "muted" },
} as const;

/** A campus with no outfits is only its icon, so that those with some stand out. */
export function CampusPin({
  campus,
  active,
}: {
  campus: ListedCampus;
  active: boolean;
}): ReactNode {
  const stocked = campus.outfitCount > 0;
  const resting = stocked ? LOOKS.stocked : LOOKS.empty;
  const { box, text, icon } = active ? LOOKS.active : resting;
  return (
    <View className="min-h-11 min-w-11 items-center justify-center">
      <View
        className={`flex-row items-center gap-1 rounded-full border ${stocked ? "px-2.5 py-1" : "p-1.5"} ${box}`}
      >
        <Icon name={CAMPUS_ICONS[campus.kind]} size={15} colour={icon} />
        {stocked && (
          <Text variant="label" maxFontSizeMultiplier={1.3} className={`font-semibold ${text}`}>
            {campus.outfitCount}
          </Text>
        )}
      </View>
    </View>
  );
}
