export { BookingsScreen as default } from "@/components/screens/bookings/BookingsScreen";
