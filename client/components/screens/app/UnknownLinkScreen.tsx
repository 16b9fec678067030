import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { goBack } from "@/components/header/goBack";

export function UnknownLinkScreen(): ReactNode {
  return (
    <View className="flex-1 bg-page p-4">
      <NextStep
        icon="compass-outline"
        title="That link goes nowhere"
        message="It may be old, or missing a piece."
      >
        <Button label="Back to Outlend" onPress={goBack} />
      </NextStep>
    </View>
  );
}
