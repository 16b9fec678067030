import { useBookingWatch } from "@/hooks/bookings/useBookingWatch";

/** It draws nothing. As a component of its own, it spares the layout a redraw at every update. */
export function BookingWatch(): null {
  useBookingWatch();
  return null;
}
