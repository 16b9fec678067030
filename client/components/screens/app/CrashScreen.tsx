import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { Themed } from "@/components/bases/Themed";
import { useServices } from "@/services/services";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReports } = useServices();
  useEffect(() => {
    crashReports.report(error);
  }, [crashReports, error]);

  return (
    <Themed>
      <View className="flex-1 bg-page p-4">
        <NextStep
          icon="bandage-outline"
          title="Something came unstitched"
          message="That's our fault, not yours. Your bookings, messages and drafts are safe."
        >
          <Button label="Try again" onPress={retry} />
        </NextStep>
      </View>
    </Themed>
  );
}
