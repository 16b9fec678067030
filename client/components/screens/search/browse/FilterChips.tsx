import { useEffect, useRef, type ReactNode } from "react";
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

  // A new chip joins at the start of the row, which may have been scrolled out of sight.
  const row = useRef<ScrollView>(null);
  const chipsBefore = useRef(active.length);
  useEffect(() => {
    if (active.length > chipsBefore.current) row.current?.scrollTo({ x: 0, animated: false });
    chipsBefore.current = active.length;
  }, [active.length]);

  return (
    <ScrollView
      ref={row}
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
        <Chip
          key={name}
          label={FILTER_TITLES[name]}
          trailingIcon="chevron-down"
          onPress={() => onOpen(name)}
        />
      ))}
    </ScrollView>
  );
}
