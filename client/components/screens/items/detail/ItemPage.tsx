import type { Item } from "@outlend/shared/contracts/items";
import { useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "@/components/bases/Card";
import { goBack } from "@/components/header/goBack";
import { SafetyReminder } from "@/components/safety/SafetyReminder";
import { SafetySheet } from "@/components/safety/SafetySheet";
import { RangeCalendar } from "@/components/selectors/RangeCalendar";
import { useAccount } from "@/hooks/auth/useAccount";
import { AboutOutfit } from "./AboutOutfit";
import { ItemFrame } from "./ItemFrame";
import { HEADER_HEIGHT } from "./ItemHeader";
import { RequestBar, type Choice } from "./RequestBar";
import { StoreLink } from "./StoreLink";

const GAP_ABOVE_CALENDAR = 12;

interface Props {
  item: Item;
  onRefresh(): Promise<unknown>;
}

export function ItemPage({ item, onRefresh }: Props): ReactNode {
  const own = useAccount().id === item.lister.id;
  const [choice, setChoice] = useState<Choice>({ dates: null, complete: false });
  const [reporting, setReporting] = useState(false);
  const [calendarTop, setCalendarTop] = useState(0);
  const page = useRef<ScrollView>(null);
  const { top } = useSafeAreaInsets();

  function showCalendar(): void {
    page.current?.scrollTo({ y: calendarTop - top - HEADER_HEIGHT - GAP_ABOVE_CALENDAR });
  }

  return (
    <ItemFrame
      item={item}
      photoUrls={item.photos}
      footer={<RequestBar item={item} own={own} {...choice} onPickDates={showCalendar} />}
      onReport={own ? undefined : () => setReporting(true)}
      onRefresh={onRefresh}
      scrollRef={page}
    >
      <StoreLink item={item} />
      <Card onLayout={({ nativeEvent }) => setCalendarTop(nativeEvent.layout.y)}>
        <RangeCalendar
          today={item.today}
          taken={item.blocks}
          value={choice.dates}
          onChange={(dates, complete) => setChoice({ dates, complete })}
        />
      </Card>
      <SafetyReminder moment="item" />
      <AboutOutfit item={item} />
      <SafetySheet
        open={reporting}
        onClose={() => setReporting(false)}
        person={item.lister}
        about={{ kind: "item", id: item.id }}
        onBlocked={goBack}
      />
    </ItemFrame>
  );
}
