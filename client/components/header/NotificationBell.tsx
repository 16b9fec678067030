import { router } from "expo-router";
import type { ReactNode } from "react";
import { CountBadge } from "@/components/bases/CountBadge";
import { IconButton } from "@/components/bases/IconButton";
import { useUnreadNotifications } from "@/hooks/notifications/useUnreadNotifications";

export function NotificationBell(): ReactNode {
  const unread = useUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? `Notifications, ${unread} unread` : "Notifications"}
      onPress={() => router.push("/notifications")}
    >
      <CountBadge count={unread} className="absolute right-0 top-0" />
    </IconButton>
  );
}
