export { InboxScreen as default } from "@/components/screens/notifications/InboxScreen";
