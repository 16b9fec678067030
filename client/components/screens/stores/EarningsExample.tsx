import type { FriendDetails } from "@outlend/shared/contracts/stores";
import { COMMISSION_PCT, splitRental } from "@outlend/shared/rules/money";
import type { ReactNode } from "react";
import { AmountLine } from "@/components/bases/AmountLine";
import { Card } from "@/components/bases/Card";
import { Text } from "@/components/bases/Text";
import { formatRate } from "@/format/bookings";
import { formatAmount } from "@/format/money";
import { useMarket } from "@/hooks/app/useMarket";

const EXAMPLE_DAYS = 3;

/** For explaining a friend's share before there is a real price. */
export const WORKED_EXAMPLE = {
  pricePerDayMinor: 750,
  friend: { label: "Your friend", payoutSharePct: 70 },
};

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
      <AmountLine
        label={formatRate(EXAMPLE_DAYS, pricePerDayMinor, currency)}
        amount={amount(rentalMinor)}
      />
      <AmountLine
        label={`Outlend's ${COMMISSION_PCT}%`}
        amount={`−${amount(shares.commissionMinor)}`}
      />
      {friend && (
        <AmountLine
          label={`${friend.label}'s ${friend.payoutSharePct}% of the rest`}
          amount={`−${amount(shares.friendShareMinor)}`}
        />
      )}
      <AmountLine total label="You earn" amount={amount(shares.runnerShareMinor)} />
    </Card>
  );
}
