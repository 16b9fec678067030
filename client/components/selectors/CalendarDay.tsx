import { rangesOverlap, type DateRange } from "@outlend/shared/rules/dates";
import { createContext, use, useMemo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { DateData } from "react-native-calendars";
import { twMerge } from "tailwind-merge";
import { Text } from "@/components/bases/Text";
import { formatDayAs } from "@/format/dates";

interface CalendarDays {
  today: string;
  lastDay: string;
  chosen: DateRange[];
  taken: DateRange[];
  onPress(day: string): void;
}

/** The library hands a day only its date, so the rest comes this way. */
export const CalendarDaysContext = createContext<CalendarDays | null>(null);

/** "Monday 11 June" */
export function spokenDay(day: string): string {
  const weekday = formatDayAs(day, { weekday: "long" });
  return `${weekday} ${formatDayAs(day, { day: "numeric", month: "long" })}`;
}

export function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const days = use(CalendarDaysContext);
  const day = date?.dateString;
  // Every day redraws at each tap, and on a phone each date that is formatted calls native code.
  const name = useMemo(() => day && spokenDay(day), [day]);
  if (!days || !day) return null;

  const holdsDay = (range: DateRange): boolean =>
    rangesOverlap(range, { startDate: day, endDate: day });
  const outOfReach = day < days.today || day > days.lastDay;
  const taken = !outOfReach && days.taken.some(holdsDay);
  const chosen = taken ? undefined : days.chosen.find(holdsDay);

  return (
    <Pressable
      role="button"
      aria-label={taken ? `${name}, unavailable` : name}
      aria-selected={chosen !== undefined}
      disabled={taken || outOfReach}
      onPress={() => days.onPress(day)}
      className="h-11 w-full py-0.5 active:opacity-60"
    >
      <View
        className={twMerge(
          "flex-1 items-center justify-center bg-surface",
          taken && "bg-page",
          chosen && "bg-brand",
          chosen?.startDate === day && "rounded-l-[20px]",
          chosen?.endDate === day && "rounded-r-[20px]",
        )}
      >
        <Text
          maxFontSizeMultiplier={1.4}
          className={twMerge(
            day === days.today && "font-bold text-brand",
            outOfReach && "text-muted opacity-40",
            taken && "text-muted line-through opacity-70",
            chosen && "text-on-fill opacity-100",
          )}
        >
          {date.day}
        </Text>
      </View>
    </Pressable>
  );
}
