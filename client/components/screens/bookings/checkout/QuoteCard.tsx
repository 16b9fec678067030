import type { Item } from "@outlend/shared/contracts/items";
import type { DateRange } from "@outlend/shared/rules/dates";
import type { Quote } from "@outlend/shared/rules/money";
import { useState, type ReactNode } from "react";
import { AmountLine } from "@/components/bases/AmountLine";
import { Card } from "@/components/bases/Card";
import { IconButton } from "@/components/bases/IconButton";
import { RentalHeading } from "@/components/cards/RentalHeading";
import { formatDue, formatRate } from "@/format/bookings";
import { formatAmount } from "@/format/money";
import { ChangeDatesSheet } from "./ChangeDatesSheet";

interface Props {
  item: Item;
  dates: DateRange;
  quote: Quote;
  /** The request is on its way, so the dates can't change. */
  locked: boolean;
  onChangeDates(dates: DateRange): void;
}

export function QuoteCard({ item, dates, quote, locked, onChangeDates }: Props): ReactNode {
  const [changing, setChanging] = useState(false);
  const amount = (minor: number): string => formatAmount(minor, item.currency);
  return (
    <Card className="gap-2">
      <RentalHeading
        title={item.title}
        coverUrl={item.coverUrl}
        dates={dates}
        detail={formatDue(dates.endDate)}
        trailing={
          <IconButton
            icon="calendar-outline"
            label="Change dates"
            colour="brand"
            className="bg-brand-tint"
            disabled={locked}
            onPress={() => setChanging(true)}
          />
        }
      />
      <AmountLine
        label={formatRate(quote.days, item.pricePerDayMinor, item.currency)}
        amount={amount(quote.rentalMinor)}
      />
      {quote.depositMinor > 0 && (
        <AmountLine label="Deposit (held, not charged)" amount={amount(quote.depositMinor)} />
      )}
      <AmountLine total label="Total authorised" amount={amount(quote.totalMinor)} />
      <ChangeDatesSheet
        open={changing}
        onClose={() => setChanging(false)}
        item={item}
        dates={dates}
        onChange={onChangeDates}
      />
    </Card>
  );
}
