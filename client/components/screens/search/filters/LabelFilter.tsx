import { MAX_QUERY_LENGTH } from "@outlend/shared/contracts/search";
import { labelKey } from "@outlend/shared/rules/spelling";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useDebounce } from "use-debounce";
import { NextStep } from "@/components/bases/NextStep";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { SearchField } from "@/components/bases/SearchField";
import { toggled } from "@/hooks/search/filters";
import { useFacets } from "@/hooks/search/useFacets";
import type { FilterProps } from "./filterProps";
import { OptionChip } from "./OptionChip";

const TYPING_PAUSE_MS = 150;

export function LabelFilter({ draft, onChange }: FilterProps): ReactNode {
  const chosen = draft.filters.label;
  const [typed, setTyped] = useState("");
  const [labelQ] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const facets = useFacets(draft, labelQ || undefined);
  const labels = facets.data?.label;

  return (
    <>
      <SearchField
        label="Search labels"
        placeholder="Search labels"
        maxLength={MAX_QUERY_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {!labels && <NotLoaded query={facets} />}
      {labels?.length === 0 && (
        <NextStep
          icon="pricetag-outline"
          title="No labels match"
          message="Check the spelling, or loosen your other filters."
        />
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {labels?.map(({ value, name, count }) => (
          <OptionChip
            key={value}
            name={name}
            count={count}
            chosen={chosen.some((label) => labelKey(label) === value)}
            onPress={() => onChange({ label: toggled(chosen, name, labelKey) })}
          />
        ))}
      </View>
    </>
  );
}
