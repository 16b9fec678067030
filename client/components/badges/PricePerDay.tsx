import type { ReactNode } from "react";
import { Text } from "@/components/bases/Text";
import { formatPrice } from "@/format/money";

export function PricePerDay({ minor, currency }: { minor: number; currency: string }): ReactNode {
  return (
    <Text className="font-bold text-lg leading-6 text-brand">
      {formatPrice(minor, currency)}
      <Text variant="caption"> / day</Text>
    </Text>
  );
}
