export { ConversationsScreen as default } from "@/components/screens/messages/ConversationsScreen";
