export { ChangePasswordScreen as default } from "@/components/screens/profile/ChangePasswordScreen";
