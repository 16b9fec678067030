import type { DateRange } from "@outlend/shared/rules/dates";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Picture } from "@/components/bases/Picture";
import { Text } from "@/components/bases/Text";
import { formatDateRange } from "@/format/dates";

interface Props {
  title: string;
  coverUrl: string;
  dates: DateRange;
  /** Under the dates. */
  detail: string;
  trailing?: ReactNode;
}

export function RentalHeading({ title, coverUrl, dates, detail, trailing }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Picture url={coverUrl} className="h-[72px] w-[54px] rounded-control" />
      <View className="flex-1">
        <Text numberOfLines={2} className="font-semibold">
          {title}
        </Text>
        <Text variant="caption">{formatDateRange(dates)}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {trailing}
    </View>
  );
}
