import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Chip } from "@/components/bases/Chip";
import { FILTER_TITLES, type ActiveFilter } from "@/format/filters";
import { FILTER_NAMES, type FilterName } from "@/hooks/search/filters";
import { changeFilters } from "@/stores/search";

interface Props {
  active: ActiveFilter[];
  hasOrigin: boolean;
  onOpen(name: FilterName): void;
}

/** The chosen values, each removed by a tap, and then the filters that are still unused. */
export function FilterChips({ active, hasOrigin, onOpen }: Props): ReactNode {
  const offered = FILTER_NAMES.filter((name) => hasOrigin || name !== "radiusKm");
  const unused = offered.filter((name) => !active.some((filter) => filter.name === name));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4 pb-2 pt-1.5"
    >
      {active.map(({ words, removal }, place) => (
        <Chip
          key={`${place} ${words}`}
          selected
          label={words}
          aria-label={`Remove ${words}`}
          trailingIcon="close"
          onPress={() => changeFilters(removal)}
        />
      ))}
      {unused.map((name) => (
        <Chip key={name} label={FILTER_TITLES[name]} onPress={() => onOpen(name)} />
      ))}
    </ScrollView>
  );
}
