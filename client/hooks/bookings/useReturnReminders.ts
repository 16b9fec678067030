import type { BookingSummary } from "@outlend/shared/contracts/bookingViews";
import { useEffect, useRef } from "react";
import { useNotificationChoices } from "@/hooks/notifications/useNotificationChoices";
import { useNotificationPermission } from "@/hooks/notifications/useNotificationPermission";
import { useServices } from "@/services/services";
import { setReturnReminders } from "./returnReminders";

/** Reminds of returns with the app closed. Until `bookings` is known, what is set stays set. */
export function useReturnReminders(bookings: BookingSummary[] | undefined): void {
  const { notifications, crashReports } = useServices();
  const { permission } = useNotificationPermission();
  const muted = useNotificationChoices().data?.mutedTopics.includes("reminders") ?? false;
  // Updates run in turn, or a slow one could bring back a reminder that a later one cancelled.
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    if (!bookings || permission !== "granted") return;
    lastUpdate.current = lastUpdate.current
      .then(() => setReturnReminders(notifications, muted ? [] : bookings))
      .catch(crashReports.report);
  }, [bookings, muted, permission, notifications, crashReports]);
}
