export { LostClaimCodeScreen as default } from "@/components/screens/earnings/LostClaimCodeScreen";
