import type { Item } from "@outlend/shared/contracts/items";
import { useState, type ReactNode } from "react";
import { Card } from "@/components/bases/Card";
import { goBack } from "@/components/header/goBack";
import { SafetyReminder } from "@/components/safety/SafetyReminder";
import { SafetySheet } from "@/components/safety/SafetySheet";
import { RangeCalendar } from "@/components/selectors/RangeCalendar";
import { useAccount } from "@/hooks/auth/useAccount";
import { AboutOutfit } from "./AboutOutfit";
import { ItemFrame } from "./ItemFrame";
import { RequestBar, type Choice } from "./RequestBar";
import { StoreLink } from "./StoreLink";

interface Props {
  item: Item;
  onRefresh(): Promise<unknown>;
}

export function ItemPage({ item, onRefresh }: Props): ReactNode {
  const own = useAccount().id === item.lister.id;
  const [choice, setChoice] = useState<Choice>({ dates: null, complete: false });
  const [reporting, setReporting] = useState(false);
  return (
    <ItemFrame
      item={item}
      photoUrls={item.photos}
      footer={<RequestBar item={item} own={own} {...choice} />}
      onReport={own ? undefined : () => setReporting(true)}
      onRefresh={onRefresh}
    >
      <StoreLink item={item} />
      <Card>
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
