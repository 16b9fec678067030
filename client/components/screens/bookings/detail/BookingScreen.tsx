import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { BackHeader } from "@/components/header/BackHeader";
import { useBooking } from "@/hooks/bookings/useBooking";
import { BookingPage } from "./BookingPage";

export function BookingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const booking = useBooking(id);
  if (booking.data) {
    return <BookingPage key={id} booking={booking.data} onRefresh={booking.refetch} />;
  }
  return (
    <ScrollScreen header={<BackHeader title="Booking" />}>
      <NotLoaded query={booking} />
    </ScrollScreen>
  );
}
