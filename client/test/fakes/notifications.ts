import { fakePermission } from "./permission";

/** `launchedBy` is the data of a notification whose tap started the app. */
export function fakeNotifications(options = {}) {
  const { permission = "granted", answer = "granted", device = null } = options;
  let { launchedBy } = options;
  const shown = [];
  const scheduled = new Map();
  const listeners = new Set();
  return {
    ...fakePermission(permission, answer),
    shown,
    scheduled,
    device: async () => device,
    show: async (notification) => void shown.push(notification),
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
    scheduledIds: async () => [...scheduled.keys()],
    clear: async () => scheduled.clear(),
    onTap(listener) {
      if (launchedBy) listener(launchedBy);
      launchedBy = undefined;
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tap: (data) => listeners.forEach((listener) => listener(data)),
  };
}
