import type { NotificationTopic } from "@outlend/shared/contracts/notifications";
import type { IconName } from "@/components/bases/Icon";

interface TopicWords {
  icon: IconName;
  title: string;
  detail: string;
}

export const NOTIFICATION_TOPICS: Record<NotificationTopic, TopicWords> = {
  bookings: {
    icon: "calendar-outline",
    title: "Bookings",
    detail: "Requests, answers and changes",
  },
  reminders: {
    icon: "alarm-outline",
    title: "Return reminders",
    detail: "The day before, and when it's due",
  },
  messages: { icon: "chatbubble-outline", title: "Messages", detail: "When someone writes to you" },
  saved_searches: {
    icon: "search-outline",
    title: "Saved searches",
    detail: "New matches, once a day at most",
  },
  account: {
    icon: "person-outline",
    title: "Your account",
    detail: "Verification and moderators' decisions",
  },
};
