export { DeleteAccountScreen as default } from "@/components/screens/profile/DeleteAccountScreen";
