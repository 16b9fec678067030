import { deviceSchema } from "@outlend/shared/contracts/notifications";
import * as Expo from "expo-notifications";
import type { Notifications } from "../notifications";
import { toPermission } from "./toPermission";

/** Also named in app.json, as the channel for pushes. */
const CHANNEL_ID = "default";

// Asked only while the app is open, when a push's news also comes over the socket.
Expo.setNotificationHandler({
  async handleNotification({ request: { trigger } }) {
    const show = !(trigger && "type" in trigger && trigger.type === "push");
    return {
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    };
  },
});

/** Android neither asks for permission nor gives a token without a channel. iOS ignores it. */
async function openChannel(): Promise<void> {
  await Expo.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Bookings, messages and reminders",
    importance: Expo.AndroidImportance.HIGH,
  });
}

export const deviceNotifications: Notifications = {
  permission: () => Expo.getPermissionsAsync().then(toPermission),
  async askPermission() {
    await openChannel();
    return toPermission(await Expo.requestPermissionsAsync());
  },
  async device() {
    await openChannel();
    // Expo Go, and an Android build without the operator's Firebase settings, have no token.
    const token = await Expo.getDevicePushTokenAsync().catch(() => null);
    return token && deviceSchema.parse({ platform: token.type, token: token.data });
  },
  async show({ id, title, body, link }) {
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { id, link } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  async schedule({ id, title, body, link, at }) {
    await openChannel();
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link } },
      trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },
  cancel: (id) => Expo.cancelScheduledNotificationAsync(id),
  async scheduledIds() {
    const waiting = await Expo.getAllScheduledNotificationsAsync();
    return waiting.map(({ identifier }) => identifier);
  },
  async clear() {
    await Expo.cancelAllScheduledNotificationsAsync();
    await Expo.dismissAllNotificationsAsync();
    // The server never hears of a sign-out made offline. This rejects where there was no token.
    await Expo.unregisterForNotificationsAsync().catch(() => {});
  },
  onTap(listener) {
    function tell({ notification }: Expo.NotificationResponse): void {
      Expo.clearLastNotificationResponse();
      listener(notification.request.content.data);
    }
    const launchedBy = Expo.getLastNotificationResponse();
    if (launchedBy) tell(launchedBy);
    const subscription = Expo.addNotificationResponseReceivedListener(tell);
    return () => subscription.remove();
  },
};
