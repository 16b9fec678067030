import { fireEvent, screen } from "@testing-library/react-native";
import { fillIn, findButton } from "@/test/support/forms";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

async function enterCode({ id, borrower }, code) {
  await server.open(`/booking/${id}`, borrower);
  await fillIn({ "Handover code": code });
  fireEvent.press(await findButton("Handed over"));
}

const anAcceptedBooking = () =>
  server.run("aBooking", { state: "accepted", startDate: "2035-06-01" });

test("a wrong code leaves the booking accepted", async () => {
  const booking = await anAcceptedBooking();

  await enterCode(booking, booking.handoverCode === "1111" ? "2222" : "1111");

  expect(await screen.findByText(/tries left/)).toBeOnTheScreen();
  expect(await server.run("rowsOf", "bookings")).toMatchObject([{ state: "accepted" }]);
});

test("the right code hands the outfit over", async () => {
  const booking = await anAcceptedBooking();

  await enterCode(booking, booking.handoverCode);

  expect(await findButton("Returned")).toBeOnTheScreen();
  expect(await server.run("rowsOf", "bookings")).toMatchObject([{ state: "handed_over" }]);
});
