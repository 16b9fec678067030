import { screen } from "@testing-library/react-native";
import { pickDates, requestButton } from "@/test/bookings/openItem";
import { dayButton } from "@/test/support/calendar";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

describe("with 10–12 June booked", () => {
  beforeEach(async () => {
    const { item } = await server.run("aBooking", {
      state: "accepted",
      startDate: "2035-06-10",
      endDate: "2035-06-12",
    });
    await server.open(`/item/${item.id}`, await server.run("aStudent"));
    await screen.findByText("About this outfit");
  });

  test("picking 11–13 June leaves Request disabled, with the booked days greyed out", async () => {
    await pickDates("2035-06-11", "2035-06-13");

    expect(requestButton()).toBeDisabled();
    for (const day of ["2035-06-10", "2035-06-11", "2035-06-12"]) {
      expect(dayButton(day)).toBeDisabled();
      expect(dayButton(day)).toHaveAccessibleName(/, unavailable$/);
    }
  });

  test("13–15 June can still be requested", async () => {
    await pickDates("2035-06-13", "2035-06-15");

    expect(requestButton()).toBeEnabled();
  });
});
