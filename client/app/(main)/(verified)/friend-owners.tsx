export { FriendOwnersScreen as default } from "@/components/screens/stores/FriendOwnersScreen";
