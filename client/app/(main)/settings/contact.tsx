export { ContactScreen as default } from "@/components/screens/profile/ContactScreen";
