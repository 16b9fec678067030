import type { Notifications, ScheduledNotification } from "@/services/notifications";
import { showDone } from "@/stores/snackbar";

const ALLOWED_KEY = "outlend.notificationsAllowed";
const scheduled = new Map<string, ScheduledNotification>();

/** A notification shows as a snackbar. Scheduled ones are kept, but never fire. */
export const browserNotifications: Notifications = {
  permission: async () => (localStorage.getItem(ALLOWED_KEY) ? "granted" : "unasked"),
  async askPermission() {
    localStorage.setItem(ALLOWED_KEY, "yes");
    return "granted";
  },
  device: async () => null,
  show: async ({ title }) => showDone(title),
  schedule: async (notification) => void scheduled.set(notification.id, notification),
  cancel: async (id) => void scheduled.delete(id),
  scheduledIds: async () => [...scheduled.keys()],
  clear: async () => scheduled.clear(),
  onTap: () => () => {},
};
