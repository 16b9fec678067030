import type { Item } from "@outlend/shared/contracts/items";
import { countDays, type DateRange } from "@outlend/shared/rules/dates";
import { quoteRental } from "@outlend/shared/rules/money";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/bases/Text";
import { formatCount } from "@/format/counts";
import { formatPrice } from "@/format/money";

export function RunningPrice({ item, dates }: { item: Item; dates: DateRange | null }): ReactNode {
  const { days, rentalMinor, depositMinor } = quoteRental(item, dates ? countDays(dates) : 1);
  const length = dates ? `for ${formatCount(days, "day")}` : "a day";
  const hold = depositMinor > 0 ? `${formatPrice(depositMinor, item.currency)} hold` : "No deposit";
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text className="font-bold text-xl leading-6 text-brand">
          {formatPrice(rentalMinor, item.currency)}
        </Text>
        <Text variant="caption">{length}</Text>
      </View>
      <Text variant="caption">{hold}</Text>
    </>
  );
}
