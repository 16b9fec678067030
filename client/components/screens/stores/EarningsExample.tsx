import type { FriendDetails } from "@outlend/shared/contracts/stores";
import { COMMISSION_PCT, splitRental } from "@outlend/shared/rules/money";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/bases/Card";
import { Text } from "@/components/bases/Text";
import { formatAmount } from "@/format/money";
import { useMarket } from "@/hooks/app/useMarket";

const EXAMPLE_DAYS = 3;

/** For explaining a friend's share before there is a real price. */
export const WORKED_EXAMPLE = {
  pricePerDayMinor: 750,
  friend: { label: "Your friend", payoutSharePct: 70 },
};

function Line({
  label,
  amount,
  total,
}: {
  label: string;
  amount: string;
  total?: boolean;
}): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${amount}`} className="flex-row items-center gap-3">
      <Text className={total ? "flex-1 font-semibold" : "flex-1"}>{label}</Text>
      <Text className={total ? "font-bold text-xl text-brand" : undefined}>{amount}</Text>
    </View>
  );
}

interface Props {
  pricePerDayMinor: number;
  friend?: FriendDetails;
}

/** Works a rental through with the same sums that a real one uses. */
export function EarningsExample({ pricePerDayMinor, friend }: Props): ReactNode {
  const { currency } = useMarket();
  const amount = (minor: number): string => formatAmount(minor, currency);
  const rentalMinor = pricePerDayMinor * EXAMPLE_DAYS;
  const shares = splitRental(rentalMinor, friend?.payoutSharePct ?? 0);
  return (
    <Card className="gap-2">
      <Text variant="caption">For a Friday to Sunday rental</Text>
      <Line
        label={`${EXAMPLE_DAYS} days × ${amount(pricePerDayMinor)}`}
        amount={amount(rentalMinor)}
      />
      <Line label={`Outlend's ${COMMISSION_PCT}%`} amount={`−${amount(shares.commissionMinor)}`} />
      {friend && (
        <Line
          label={`${friend.label}'s ${friend.payoutSharePct}% of the rest`}
          amount={`−${amount(shares.friendShareMinor)}`}
        />
      )}
      <View className="border-t border-line" />
      <Line total label="You earn" amount={amount(shares.runnerShareMinor)} />
    </Card>
  );
}
