export { VerifyScreen as default } from "@/components/screens/verification/VerifyScreen";
