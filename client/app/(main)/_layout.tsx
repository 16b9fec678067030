import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { BookingWatch } from "@/components/layouts/BookingWatch";
import { PhoneNotifications } from "@/components/layouts/PhoneNotifications";
import { SignedInFrame } from "@/components/layouts/SignedInFrame";

export { CrashScreen as ErrorBoundary } from "@/components/screens/app/CrashScreen";

export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactNode {
  return (
    <SignedInFrame>
      <Stack screenOptions={{ headerShown: false }} />
      <PhoneNotifications />
      <BookingWatch />
    </SignedInFrame>
  );
}
