import { screen } from "@testing-library/react-native";
import { pressButton } from "@/test/support/forms";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

test("accepting 3 days at 7.50 gives 22.50, less 2.25 commission, leaving 20.25", async () => {
  const lister = await server.run("aLister");
  const item = await server.run("anItem", lister, { pricePerDayMinor: 750 });
  const { id } = await server.run("aBooking", {
    item,
    startDate: "2035-06-10",
    endDate: "2035-06-12",
  });
  await server.open(`/booking/${id}`, lister);

  await pressButton("Accept");

  await screen.findByText("Your handover code");
  expect(screen.getByLabelText("3 days × $7.50: $22.50")).toBeOnTheScreen();
  expect(screen.getByLabelText("Outlend's 10%: −$2.25")).toBeOnTheScreen();
  expect(screen.getByLabelText("You earn: $20.25")).toBeOnTheScreen();
  expect(await server.run("rowsOf", "bookings")).toMatchObject([
    { state: "accepted", rentalMinor: 2250, commissionMinor: 225 },
  ]);
});
