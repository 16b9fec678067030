import { Stack } from "expo-router";
import type { ReactNode } from "react";

export { CrashScreen as ErrorBoundary } from "@/components/screens/app/CrashScreen";

export const unstable_settings = { anchor: "welcome" };

export default function SignedOutLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
