import { COLOURS } from "@outlend/shared/rules/lists";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { toggled } from "@/hooks/search/filters";
import { useFacets } from "@/hooks/search/useFacets";
import { ColourOption } from "./ColourOption";
import type { FilterProps } from "./filterProps";
import { countOf } from "./options";

export function ColourFilter({ draft, onChange, brief }: FilterProps): ReactNode {
  const chosen = draft.filters.colour;
  const counts = useFacets(draft).data?.colour;
  const swatches = COLOURS.map((colour) => (
    <ColourOption
      key={colour}
      colour={colour}
      count={countOf(counts, colour)}
      chosen={chosen.includes(colour)}
      onPress={() => onChange({ colour: toggled(chosen, colour) })}
    />
  ));

  if (!brief) return <View className="flex-row flex-wrap gap-y-2">{swatches}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="px-1"
    >
      {swatches}
    </ScrollView>
  );
}
