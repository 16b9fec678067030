export { OpenConversationScreen as default } from "@/components/screens/messages/OpenConversationScreen";
