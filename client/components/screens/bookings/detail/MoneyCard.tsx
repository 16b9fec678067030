import type { Booking } from "@outlend/shared/contracts/bookingViews";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AmountLine } from "@/components/bases/AmountLine";
import { Card } from "@/components/bases/Card";
import { Text } from "@/components/bases/Text";
import { formatRate } from "@/format/bookings";
import { formatAmount } from "@/format/money";
import { adjustmentsOf, describeDeposit, totalOf } from "./moneyLines";

export function MoneyCard({ booking }: { booking: Booking }): ReactNode {
  const { days, item, rentalMinor, currency, card } = booking;
  const amount = (minor: number): string =>
    `${minor < 0 ? "−" : ""}${formatAmount(Math.abs(minor), currency)}`;
  const total = totalOf(booking);
  return (
    <Card className="gap-2">
      <Text variant="subheading">Payment</Text>
      <AmountLine
        label={formatRate(days, item.pricePerDayMinor, currency)}
        amount={amount(rentalMinor)}
      />
      {adjustmentsOf(booking).map(({ label, minor }) => (
        <AmountLine key={label} label={label} amount={amount(minor)} />
      ))}
      <AmountLine total label={total.label} amount={amount(total.minor)} />
      <View>
        <Text variant="caption">{describeDeposit(booking)}</Text>
        {card && <Text variant="caption">{`${card.brand} ending ${card.last4}`}</Text>}
      </View>
    </Card>
  );
}
