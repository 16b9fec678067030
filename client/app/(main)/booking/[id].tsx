export { BookingScreen as default } from "@/components/screens/bookings/detail/BookingScreen";
