import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/components/layouts/TabBar";
import { useAccount } from "@/hooks/auth/useAccount";
import { useVerifyAfterSignUp } from "@/hooks/auth/useVerifyAfterSignUp";

export { CrashScreen as ErrorBoundary } from "@/components/screens/app/CrashScreen";

export default function TabsLayout(): ReactNode {
  const { suspended } = useAccount();
  useVerifyAfterSignUp();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Protected guard={!suspended}>
        <Tabs.Screen name="index" />
      </Tabs.Protected>
      <Tabs.Screen name="bookings" />
      <Tabs.Protected guard={!suspended}>
        <Tabs.Screen name="my-store" />
        <Tabs.Screen name="messages" />
      </Tabs.Protected>
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
