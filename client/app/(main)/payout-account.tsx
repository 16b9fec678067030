export { PayoutAccountScreen as default } from "@/components/screens/earnings/PayoutAccountScreen";
