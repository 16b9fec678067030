export { NotificationChoicesScreen as default } from "@/components/screens/notifications/NotificationChoicesScreen";
