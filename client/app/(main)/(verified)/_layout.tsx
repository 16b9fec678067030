import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { VerifiedOnly } from "@/components/layouts/VerifiedOnly";

export default function VerifiedLayout(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <VerifiedOnly route={route}>{children}</VerifiedOnly>}
    />
  );
}
