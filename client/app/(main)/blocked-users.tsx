export { BlockedUsersScreen as default } from "@/components/screens/safety/BlockedUsersScreen";
