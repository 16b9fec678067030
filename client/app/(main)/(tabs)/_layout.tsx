import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/components/layouts/TabBar";
import { useAccount } from "@/hooks/auth/useAccount";
import { useSuspensionWatch } from "@/hooks/auth/useSuspensionWatch";
import { useVerifyAfterSignUp } from "@/hooks/auth/useVerifyAfterSignUp";
import { useBookingCounts } from "@/hooks/bookings/useBookingCounts";
import { useMessageUpdates } from "@/hooks/messages/useMessageUpdates";
import { useUnreadMessages } from "@/hooks/messages/useUnreadMessages";
import { useResumeListing } from "@/hooks/drafts/useResumeListing";
import { useDecisionWatch } from "@/hooks/verification/useDecisionWatch";

export { CrashScreen as ErrorBoundary } from "@/components/screens/app/CrashScreen";

export default function TabsLayout(): ReactNode {
  const { suspended } = useAccount();
  useVerifyAfterSignUp();
  useDecisionWatch();
  useSuspensionWatch();
  useMessageUpdates();
  const unreadMessages = useUnreadMessages();
  const waiting = useBookingCounts();
  useResumeListing();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Protected guard={!suspended}>
        <Tabs.Screen name="index" />
      </Tabs.Protected>
      <Tabs.Screen name="bookings" options={{ tabBarBadge: waiting.borrower + waiting.lister }} />
      <Tabs.Protected guard={!suspended}>
        <Tabs.Screen name="my-store" />
        <Tabs.Screen name="messages" options={{ tabBarBadge: unreadMessages }} />
      </Tabs.Protected>
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
