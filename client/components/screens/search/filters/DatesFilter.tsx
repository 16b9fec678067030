import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/bases/Card";
import { Chip } from "@/components/bases/Chip";
import { RangeCalendar } from "@/components/selectors/RangeCalendar";
import { dateShortcuts } from "@/hooks/search/dateShortcuts";
import { useToday } from "@/hooks/search/useToday";
import type { FilterProps } from "./filterProps";

export function DatesFilter({ draft, onChange }: FilterProps): ReactNode {
  const today = useToday();
  const chosen = draft.filters.dates;
  // A shortcut starts the calendar afresh, on the month of its dates.
  const [shortcutsTaken, setShortcutsTaken] = useState(0);
  return (
    <>
      <View className="flex-row flex-wrap gap-x-1.5">
        {dateShortcuts(today).map(({ name, dates }) => (
          <Chip
            key={name}
            label={name}
            selected={dates.startDate === chosen?.startDate && dates.endDate === chosen.endDate}
            onPress={() => {
              onChange({ dates });
              setShortcutsTaken(shortcutsTaken + 1);
            }}
          />
        ))}
      </View>
      <Card>
        <RangeCalendar
          key={shortcutsTaken}
          today={today}
          value={chosen}
          onChange={(dates) => onChange({ dates })}
        />
      </Card>
    </>
  );
}
