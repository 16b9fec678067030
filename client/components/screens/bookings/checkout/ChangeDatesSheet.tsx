import type { Item } from "@outlend/shared/contracts/items";
import type { DateRange } from "@outlend/shared/rules/dates";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { FieldError } from "@/components/bases/FieldError";
import { Sheet } from "@/components/bases/Sheet";
import { RangeCalendar } from "@/components/selectors/RangeCalendar";
import { useRequestObstacle } from "@/hooks/items/useRequestObstacle";

interface Props {
  open: boolean;
  onClose(): void;
  item: Item;
  dates: DateRange;
  onChange(dates: DateRange): void;
}

/** So that dates taken during checkout don't cost what has been typed. */
export function ChangeDatesSheet({ open, onClose, item, dates, onChange }: Props): ReactNode {
  const [picked, setPicked] = useState(dates);
  const obstacle = useRequestObstacle(item, picked);

  function apply(): void {
    onChange(picked);
    onClose();
  }

  const footer = (
    <>
      <FieldError message={obstacle ?? undefined} />
      <Button label="Use these dates" disabled={obstacle !== null} onPress={apply} />
    </>
  );
  return (
    <Sheet open={open} onClose={onClose} title="Change dates" footer={footer}>
      <RangeCalendar
        today={item.today}
        taken={item.blocks}
        value={picked}
        onChange={(range) => setPicked(range)}
      />
    </Sheet>
  );
}
