import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

interface Props {
  label: string;
  amount: string;
  /** The last line of a sum, under a rule. */
  total?: boolean;
}

export function AmountLine({ label, amount, total }: Props): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${amount}`}
      className={`flex-row items-center gap-3 border-line ${total ? "border-t pt-2" : ""}`}
    >
      <Text className={total ? "flex-1 font-semibold" : "flex-1"}>{label}</Text>
      <Text className={total ? "font-bold text-lg text-brand" : undefined}>{amount}</Text>
    </View>
  );
}
