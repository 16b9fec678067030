import type { BookingState } from "@outlend/shared/rules/bookingStates";
import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { allResults } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";
import { useSocketEvent } from "@/hooks/app/useSocketEvent";
import { bookingQuery, refreshBooking } from "./bookingCache";
import { useBookings } from "./useBookings";
import { useReturnReminders } from "./useReturnReminders";

const STATES_BEFORE_A_MEETING: BookingState[] = ["accepted", "handed_over", "late"];

/** Keeps bookings and their reminders up to date, whichever screen is open. */
export function useBookingWatch(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const borrowing = useBookings("borrower").data;
  const lending = useBookings("lister").data;
  const bookings = useMemo(
    () => borrowing && lending && [...allResults(borrowing), ...allResults(lending)],
    [borrowing, lending],
  );

  useSocketEvent("booking:update", ({ id }) => refreshBooking(queryClient, id));
  useSocketEvent("connected", () => queryClient.invalidateQueries({ queryKey: ["bookings"] }));
  useReturnReminders(bookings);

  // People meet where the signal is poor, so the code and the place are fetched beforehand.
  const meetings = bookings?.filter(({ state }) => STATES_BEFORE_A_MEETING.includes(state)) ?? [];
  useQueries({ queries: meetings.map(({ id }) => bookingQuery(api, id)) });
}
