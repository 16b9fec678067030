import { useEffect, useEffectEvent } from "react";
import { useLiveNotifications } from "@/hooks/notifications/useLiveNotifications";
import { useOpenNotification } from "@/hooks/notifications/useOpenNotification";
import { useServices } from "@/services/services";
import { onSignOut } from "@/stores/signIn";

/** Connects the phone's notifications to the signed-in student. It draws nothing. */
export function PhoneNotifications(): null {
  const { notifications, crashReports } = useServices();
  const onTap = useEffectEvent(useOpenNotification());

  useLiveNotifications();
  useEffect(() => notifications.onTap((data) => onTap(data)), [notifications]);
  useEffect(
    () => onSignOut(() => notifications.clear().catch(crashReports.report)),
    [notifications, crashReports],
  );
  return null;
}
