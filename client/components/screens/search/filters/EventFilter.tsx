import { EVENT_TYPE_NAMES, EVENT_TYPES } from "@outlend/shared/rules/lists";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/bases/Chip";
import { toggled } from "@/hooks/search/filters";
import { useFacets } from "@/hooks/search/useFacets";
import type { FilterProps } from "./filterProps";
import { OptionChip } from "./OptionChip";
import { countOf } from "./options";

const COMMON_EVENTS = EVENT_TYPES.slice(0, 5);

export function EventFilter({ draft, onChange, brief }: FilterProps): ReactNode {
  const chosen = draft.filters.eventType;
  const counts = useFacets(draft).data?.eventType;
  const [showAll, setShowAll] = useState(
    !brief || chosen.some((event) => !COMMON_EVENTS.includes(event)),
  );
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {(showAll ? EVENT_TYPES : COMMON_EVENTS).map((event) => (
        <OptionChip
          key={event}
          name={EVENT_TYPE_NAMES[event]}
          count={countOf(counts, event)}
          chosen={chosen.includes(event)}
          onPress={() => onChange({ eventType: toggled(chosen, event) })}
        />
      ))}
      {!showAll && <Chip label="More events" onPress={() => setShowAll(true)} />}
    </View>
  );
}
