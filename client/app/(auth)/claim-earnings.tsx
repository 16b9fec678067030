export { ClaimEarningsScreen as default } from "@/components/screens/earnings/ClaimEarningsScreen";
