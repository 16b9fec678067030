import { SIZE_GROUPS, sizeName, sizePhrase, type Size } from "@outlend/shared/rules/lists";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/bases/Chip";
import { Text } from "@/components/bases/Text";
import { toggled } from "@/hooks/search/filters";
import { useFacets } from "@/hooks/search/useFacets";
import type { FilterProps } from "./filterProps";
import { OptionChip } from "./OptionChip";
import { countOf } from "./options";

const COMMON_SIZES: Size[] = ["6", "8", "10", "12", "14", "16", "xs", "s", "m", "l"];

export function SizeFilter({ draft, onChange, brief }: FilterProps): ReactNode {
  const chosen = draft.filters.size;
  const counts = useFacets(draft).data?.size;
  const [showAll, setShowAll] = useState(
    !brief || chosen.some((size) => !COMMON_SIZES.includes(size)),
  );

  const chipFor = (size: Size): ReactNode => (
    <OptionChip
      key={size}
      name={sizePhrase(size)}
      shortName={sizeName(size)}
      count={countOf(counts, size)}
      hideCount={brief}
      chosen={chosen.includes(size)}
      onPress={() => onChange({ size: toggled(chosen, size) })}
    />
  );

  if (!showAll) {
    return (
      <View className="flex-row flex-wrap gap-x-2">
        {COMMON_SIZES.map(chipFor)}
        <Chip label="More sizes" onPress={() => setShowAll(true)} />
      </View>
    );
  }
  return (
    <View className="gap-2">
      {SIZE_GROUPS.map(({ name, sizes }) => (
        <View key={name} className="gap-0.5">
          <Text variant="caption">{name}</Text>
          <View className="flex-row flex-wrap gap-x-2">{sizes.map(chipFor)}</View>
        </View>
      ))}
    </View>
  );
}
