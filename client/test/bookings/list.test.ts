import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { screen, userEvent } from "@testing-library/react-native";
import { anAccount } from "../server/accounts";
import { aBooking } from "../server/bookings";
import { memoryServerForEachTest } from "../server/memoryServer";
import { endApp } from "../support/endApp";
import { findButton } from "../support/forms";
import { untilCached } from "../support/phoneStorage";
import { listBookings } from "./openBooking";

const server = memoryServerForEachTest();

test("with no bookings, the next step is to browse", async () => {
  await server.open("/bookings");

  expect(await findButton("Browse outfits")).toBeOnTheScreen();
});

test("bookings are grouped, with those that need you first", async () => {
  listBookings(
    server,
    aBooking({ needsYou: true }),
    aBooking(),
    aBooking(),
    aBooking({ state: "completed" }),
  );

  await server.open("/bookings");

  const headings = await screen.findAllByText(/^(Needs you|Under way|Past)$/);
  expect(headings.map(({ props }) => props.children)).toEqual(["Needs you", "Under way", "Past"]);
});

test("Lending lists the outfits that others asked for", async () => {
  listBookings(server, aBooking({ role: "lister" }));
  await server.open("/bookings");

  await userEvent.press(await screen.findByRole("tab", { name: "Lending" }));

  expect(await screen.findByText("To Zoe K. · $22.50")).toBeOnTheScreen();
});

test("the tab counts what needs you on both sides", async () => {
  server.on(bookingEndpoints.counts, { borrower: 1, lister: 2 });

  await server.open("/");

  expect(await screen.findByRole("tab", { name: "Bookings, 3 waiting" })).toBeOnTheScreen();
});

test("a suspended student is told so above their bookings", async () => {
  server.on(accountEndpoints.get, anAccount({ suspended: true }));

  await server.open("/bookings");

  expect(await screen.findByText("Your account is suspended")).toBeOnTheScreen();
});

test("after a restart offline, a booking that was never opened still shows its code", async () => {
  const booking = aBooking({ role: "lister", state: "accepted" });
  listBookings(server, booking);
  server.on(bookingEndpoints.get, booking);
  await server.open("/");
  await untilCached("handoverCode");
  await endApp();
  server.stop();

  await server.open(`/booking/${booking.id}`, { connected: false });

  expect(await screen.findByLabelText("Code 0 4 2 7")).toBeOnTheScreen();
  expect(await findButton("Cancel booking")).toBeDisabled();
});
