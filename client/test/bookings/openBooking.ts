import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import { screen } from "@testing-library/react-native";
import { aBooking, NOW } from "../server/bookings";
import { aPage } from "../server/stores";

/** Opens a booking's page. `change` alters it on the server, and `on` does so when a call comes. */
export async function openBooking(server, fields = {}) {
  let booking = aBooking(fields);
  const { id } = booking;
  const change = (changes) => (booking = aBooking({ ...fields, id, ...changes }));

  server.on(bookingEndpoints.get, () => booking);
  const app = await server.open(`/booking/${id}`, { now: NOW });
  await screen.findByText("Timeline");
  return {
    ...app,
    id,
    change,
    on: (endpoint, changes) => server.on(endpoint, () => change(changes)),
  };
}

export function listBookings(server, ...bookings) {
  server.on(bookingEndpoints.list, ({ query }) =>
    aPage(...bookings.filter(({ role }) => role === query.role)),
  );
}
