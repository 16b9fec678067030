export { CheckoutScreen as default } from "@/components/screens/bookings/checkout/CheckoutScreen";
