export { FriendStatementScreen as default } from "@/components/screens/earnings/FriendStatementScreen";
