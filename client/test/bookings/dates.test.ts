import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { memoryServerForEachTest } from "../server/memoryServer";
import { dayButton, pressDay } from "../support/calendar";
import { pressButton } from "../support/forms";
import { openItem, pickDates, requestButton } from "./openItem";

const server = memoryServerForEachTest();
const { toLocaleDateString } = Date.prototype;

/** Jest can't change the time zone of a running process, so this changes only how dates are written. */
function writeDatesIn(timeZone) {
  jest.spyOn(Date.prototype, "toLocaleDateString").mockImplementation(function (locale, options) {
    return toLocaleDateString.call(this, locale, { timeZone, ...options });
  });
}
afterEach(() => Date.prototype.toLocaleDateString.mockRestore?.());

test("with no dates, the main button brings the calendar up under the header", async () => {
  await openItem(server);
  fireEvent(screen.getByText("June 2035"), "layout", { nativeEvent: { layout: { y: 700 } } });

  await pressButton("Pick dates");

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 628 });
});

test("the running price counts both the first day and the last", async () => {
  await openItem(server);

  await pickDates("2035-06-08", "2035-06-10");

  expect(screen.getByText("$22.50")).toBeOnTheScreen();
  expect(screen.getByText("for 3 days")).toBeOnTheScreen();
});

test("starting and ending today is one day's price", async () => {
  await openItem(server);
  await pickDates("2035-06-01", "2035-06-01");

  await pressButton("Request");

  expect(await screen.findByLabelText("1 day × $7.50: $7.50")).toBeOnTheScreen();
});

test("15 days is too long", async () => {
  await openItem(server);

  await pickDates("2035-06-02", "2035-06-16");

  expect(requestButton()).toBeDisabled();
  expect(screen.getByText("A rental lasts 14 days at most.")).toBeOnTheScreen();
});

test("a phone in Los Angeles takes a tap on 28 June to checkout as 28 June", async () => {
  writeDatesIn("America/Los_Angeles");
  await openItem(server);
  await pickDates("2035-06-28", "2035-06-28");

  await pressButton("Request");

  expect(await screen.findByText(/Due back Thursday, 8\spm/)).toBeOnTheScreen();
  expect(screen.getByText("Thu 28 June")).toBeOnTheScreen();
});

describe("with 10 to 12 June booked", () => {
  beforeEach(() =>
    openItem(server, { blocks: [{ startDate: "2035-06-10", endDate: "2035-06-12" }] }),
  );

  test("those days show as unavailable", () => {
    expect(screen.getAllByLabelText(/ 1[0-2] June, unavailable$/)).toHaveLength(3);
  });

  test("tapping the 11th selects nothing", async () => {
    await pressDay("2035-06-11");

    expect(dayButton("2035-06-11")).not.toBeSelected();
    expect(screen.getByRole("button", { name: "Pick dates" })).toBeOnTheScreen();
  });

  test("picking 11 to 13 June leaves Request disabled", async () => {
    await pickDates("2035-06-11", "2035-06-13");

    expect(requestButton()).toBeDisabled();
  });

  test("picking 9 to 13 June disables Request, and says why", async () => {
    await pickDates("2035-06-09", "2035-06-13");

    expect(requestButton()).toBeDisabled();
    expect(screen.getByText(/Some of those days are taken/)).toBeOnTheScreen();
  });
});
