import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { Text } from "@/components/bases/Text";
import { showDone } from "@/stores/snackbar";
import { CodeBoxes } from "./CodeBoxes";

async function copy(code: string): Promise<void> {
  await setStringAsync(code);
  showDone("Code copied");
}

/** The lister's code. It stays hidden while the borrower couldn't use it. */
export function HandoverCode({ booking }: { booking: Booking }): ReactNode {
  const { handoverCode, codeLocked, cardProblem } = booking;
  if (!handoverCode || codeLocked || cardProblem) return null;
  return (
    <Card className="items-center gap-2 pb-1">
      <Text variant="subheading">Your handover code</Text>
      <View accessible role="img" aria-label={`Code ${[...handoverCode].join(" ")}`}>
        <CodeBoxes code={handoverCode} />
      </View>
      <Text variant="caption" className="text-center">
        Stay together until their phone accepts it.
      </Text>
      <Button
        label="Copy code"
        variant="link"
        icon="copy-outline"
        onPress={() => copy(handoverCode)}
      />
    </Card>
  );
}
