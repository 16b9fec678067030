import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotLoadedScreen } from "@/components/bases/NotLoadedScreen";
import { useBooking } from "@/hooks/bookings/useBooking";
import { BookingPage } from "./BookingPage";

export function BookingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const booking = useBooking(id);
  if (booking.data) {
    return <BookingPage key={id} booking={booking.data} onRefresh={booking.refetch} />;
  }
  return <NotLoadedScreen title="Booking" query={booking} />;
}
