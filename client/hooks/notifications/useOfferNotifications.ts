import { HOURS_TO_ANSWER } from "@outlend/shared/rules/bookingDeadlines";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useServices } from "@/services/services";
import { askToConfirm } from "@/stores/confirmation";
import { useNotificationPermission } from "./useNotificationPermission";

const OFFERS = {
  request: {
    title: "Want to know when they answer?",
    message: "We'll tell you when your request is answered, and remind you before it's due back.",
  },
  listing: {
    title: "Want to know when someone asks?",
    message: `Requests run out after ${HOURS_TO_ANSWER} hours, so we'll tell you as soon as one arrives.`,
  },
  message: {
    title: "Want to know when they reply?",
    message: "We'll tell you about new messages and bookings. You can choose which in Profile.",
  },
};
type Occasion = keyof typeof OFFERS;

/**
 * Offers notifications just after something that will bring an answer. The phone's own prompt may
 * show only once, so it waits for a yes. Each occasion offers once.
 */
export function useOfferNotifications(): (occasion: Occasion) => Promise<void> {
  const { notifications, crashReports } = useServices();
  const { ask } = useNotificationPermission();

  async function offer(occasion: Occasion): Promise<void> {
    const offeredKey = `outlend.offeredNotifications.${occasion}`;
    if ((await notifications.permission()) !== "unasked") return;
    if (await AsyncStorage.getItem(offeredKey)) return;

    await AsyncStorage.setItem(offeredKey, "yes");
    if (await askToConfirm({ ...OFFERS[occasion], action: "Turn on notifications" })) await ask();
  }
  return (occasion) => offer(occasion).catch(crashReports.report);
}
