import {
  addDays,
  listDays,
  MAX_DAYS_AHEAD,
  MAX_RENTAL_DAYS,
  type DateRange,
} from "@outlend/shared/rules/dates";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Calendar } from "react-native-calendars";
import { IconButton } from "@/components/bases/IconButton";
import { Text } from "@/components/bases/Text";
import { formatDateRange, formatDayAs } from "@/format/dates";
import { CalendarDay, CalendarDaysContext } from "./CalendarDay";

interface Props {
  /** At the campus. Days stay `YYYY-MM-DD` throughout, so the phone's time zone can't move one. */
  today: string;
  value: DateRange | null;
  /** The first tap gives one day, and the second completes the range. It may span taken days. */
  onChange(range: DateRange, complete: boolean): void;
  taken?: DateRange[];
  /** The ranges to fill in, where there are more than `value`. */
  chosen?: DateRange[];
}

const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const MONDAY_TO_SUNDAY = listDays({ startDate: "2024-01-01", endDate: "2024-01-07" });

const firstOfMonth = (day: string): string => `${day.slice(0, 7)}-01`;

function Weekdays(): ReactNode {
  return (
    <View aria-hidden className="flex-row pb-1">
      {MONDAY_TO_SUNDAY.map((day) => (
        <Text key={day} variant="caption" className="flex-1 text-center">
          {formatDayAs(day, { weekday: "narrow" })}
        </Text>
      ))}
    </View>
  );
}

export function RangeCalendar({ today, value, onChange, taken = [], chosen }: Props): ReactNode {
  const [month, setMonth] = useState(firstOfMonth(value?.startDate ?? today));
  const [firstTap, setFirstTap] = useState<string | null>(null);
  const openStart = firstTap === value?.startDate ? firstTap : null;
  // A rental that starts on the last bookable day may still run its full length.
  const lastDay = addDays(today, MAX_DAYS_AHEAD + (openStart ? MAX_RENTAL_DAYS - 1 : 0));
  const nextMonth = firstOfMonth(addDays(month, 31));

  function onPress(day: string): void {
    const completes = openStart !== null && day >= openStart;
    setFirstTap(completes ? null : day);
    onChange({ startDate: completes ? openStart : day, endDate: day }, completes);
  }

  function hint(): string {
    if (openStart) return "Now tap the last day, or the same day again.";
    return value ? formatDateRange(value) : "Tap the first day, then the last.";
  }

  return (
    <View>
      <View className="-mr-2 -mt-2 flex-row items-center">
        <Text variant="subheading" className="flex-1">
          {formatDayAs(month, { month: "long", year: "numeric" })}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= today}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={nextMonth > lastDay}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <CalendarDaysContext
        value={{ today, lastDay, taken, onPress, chosen: chosen ?? (value ? [value] : []) }}
      >
        <Calendar
          initialDate={month}
          firstDay={1}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={CalendarDay}
          theme={THEME}
          style={{ paddingLeft: 0, paddingRight: 0 }}
        />
      </CalendarDaysContext>
      <Text variant="caption" aria-live="polite" className="pt-1 text-center">
        {hint()}
      </Text>
    </View>
  );
}
