import { dateAt, rangesOverlap, type DateRange } from "@outlend/shared/rules/dates";
import { mergeRanges } from "@outlend/shared/rules/listings";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/bases/Card";
import { Chip } from "@/components/bases/Chip";
import { FieldError } from "@/components/bases/FieldError";
import { Text } from "@/components/bases/Text";
import { RangeCalendar } from "@/components/selectors/RangeCalendar";
import { formatDateRange } from "@/format/dates";
import { useListing } from "@/hooks/items/useListing";
import { showFailure } from "@/stores/snackbar";
import { AreaField } from "./AreaField";
import type { StepProps } from "./stepProps";

export function DatesStep(props: StepProps): ReactNode {
  const { store, draft, change, problems } = props;
  const booked = useListing(draft.itemStatus && draft.id).data?.bookingBlocks ?? [];
  const [today] = useState(() => dateAt(new Date(), store.campus.timeZone));
  const [started, setStarted] = useState<DateRange | null>(null);

  function keep(range: DateRange, complete: boolean): void {
    setStarted(complete ? null : range);
    if (booked.some((booking) => rangesOverlap(booking, range))) {
      showFailure({ message: "Someone has booked some of those days." });
    } else {
      change({ ownerBlocks: mergeRanges([...draft.ownerBlocks, range]) });
    }
  }

  function free(range: DateRange): void {
    setStarted(null);
    change({ ownerBlocks: draft.ownerBlocks.filter((kept) => kept !== range) });
  }

  function keepOrFree(range: DateRange, complete: boolean): void {
    const tappedBlock = draft.ownerBlocks.find((kept) => rangesOverlap(kept, range));
    if (tappedBlock && !complete) free(tappedBlock);
    else keep(range, complete);
  }

  return (
    <>
      <Text className="-mt-3 text-muted">Need it yourself? Block those days.</Text>
      <Card className="gap-1">
        <RangeCalendar
          today={today}
          value={started}
          chosen={draft.ownerBlocks}
          taken={booked}
          onChange={keepOrFree}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {draft.ownerBlocks.map((range) => (
            <Chip
              key={range.startDate}
              label={formatDateRange(range)}
              aria-label={`Unblock ${formatDateRange(range)}`}
              trailingIcon="close"
              onPress={() => free(range)}
            />
          ))}
        </View>
        <FieldError message={problems.ownerBlocks} />
      </Card>
      <AreaField {...props} />
    </>
  );
}
