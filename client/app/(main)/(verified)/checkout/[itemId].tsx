export { CheckoutScreen as default } from "@/components/screens/checkout/CheckoutScreen";
