import { HOUR_MS, later } from "@outlend/shared/rules/dates";
import { screen } from "@testing-library/react-native";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

describe("when the hourly job finds an outfit still out after it was due", () => {
  let booking;

  beforeEach(async () => {
    booking = await server.run("aBooking", { state: "handed_over" });
    await server.run("setClock", later(booking.dueAt, HOUR_MS));
    await server.run("runScheduledTask", "check_bookings");
  });

  test("the booking is late", async () => {
    await server.open(`/booking/${booking.id}`, booking.borrower);

    expect(await screen.findByText("Late")).toBeOnTheScreen();
    expect(await server.run("rowsOf", "bookings")).toMatchObject([{ state: "late" }]);
  });

  test("both parties get a push", async () => {
    const pushes = await server.run("pushesSent");

    expect(pushes).toContainEqual(
      expect.objectContaining({ userId: booking.borrowerId, title: "Due back now" }),
    );
    expect(pushes).toContainEqual(
      expect.objectContaining({ userId: booking.listerId, title: "Not back yet" }),
    );
  });
});
