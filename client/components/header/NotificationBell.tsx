import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "@/components/bases/IconButton";
import { useUnreadNotifications } from "@/hooks/notifications/useUnreadNotifications";

export function NotificationBell(): ReactNode {
  const unread = useUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? `Notifications, ${unread} unread` : "Notifications"}
      count={unread}
      onPress={() => router.push("/notifications")}
    />
  );
}
