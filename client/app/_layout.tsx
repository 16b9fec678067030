import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { AppFrame } from "@/components/layouts/AppFrame";
import { useSignInStore } from "@/stores/signIn";

export { CrashScreen as ErrorBoundary } from "@/components/screens/app/CrashScreen";

export default function RootLayout(): ReactNode {
  const signedIn = useSignInStore((state) => state.tokens !== null);
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
