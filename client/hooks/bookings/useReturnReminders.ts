import type { BookingSummary } from "@outlend/shared/contracts/bookingViews";
import { useEffect, useRef } from "react";
import { useNotificationChoices } from "@/hooks/notifications/useNotificationChoices";
import { useNotificationPermission } from "@/hooks/notifications/useNotificationPermission";
import { useServerPush } from "@/hooks/notifications/useServerPush";
import { useServices } from "@/services/services";
import { setReturnReminders } from "./returnReminders";

/**
 * Reminds of returns with the app closed, unless the server's pushes will. Until `bookings` is
 * known, what is set stays set.
 */
export function useReturnReminders(bookings: BookingSummary[] | undefined): void {
  const { notifications, crashReports } = useServices();
  const { permission } = useNotificationPermission();
  const muted = useNotificationChoices().data?.mutedTopics.includes("reminders") ?? false;
  const wanted = !useServerPush() && !muted;
  // Updates run in turn, or a slow one could bring back a reminder that a later one cancelled.
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    if (!bookings || permission !== "granted") return;
    lastUpdate.current = lastUpdate.current
      .then(() => setReturnReminders(notifications, wanted ? bookings : []))
      .catch(crashReports.report);
  }, [bookings, wanted, permission, notifications, crashReports]);
}
