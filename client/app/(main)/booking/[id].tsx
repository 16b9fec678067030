export { BookingScreen as default } from "@/components/screens/booking/BookingScreen";
