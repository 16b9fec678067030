import { rentalStartsAt } from "@outlend/shared/rules/dates";
import {
  FREE_CANCELLATION_HOURS,
  freeCancellationEndsAt,
  LATE_CANCELLATION_REFUND_PCT,
} from "@outlend/shared/rules/settlement";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/bases/Text";
import { useNow } from "@/hooks/app/useNow";

const AFTERWARDS = `after that you get ${LATE_CANCELLATION_REFUND_PCT}% of the rental back.`;
const STARTS_LATER = `Cancel for free until ${FREE_CANCELLATION_HOURS} hours before your first day begins; ${AFTERWARDS}`;
const STARTS_SOON = `It starts within ${FREE_CANCELLATION_HOURS} hours, so cancelling is free only until it's accepted; ${AFTERWARDS}`;

interface Props {
  startDate: string;
  timeZone: string;
}

export function CancellationTerms({ startDate, timeZone }: Props): ReactNode {
  const stillFree = useNow() < freeCancellationEndsAt(rentalStartsAt(startDate, timeZone));
  return (
    <View className="gap-1">
      <Text variant="subheading">If plans change</Text>
      <Text variant="detail">{stillFree ? STARTS_LATER : STARTS_SOON}</Text>
    </View>
  );
}
