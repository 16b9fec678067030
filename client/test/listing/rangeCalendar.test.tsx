import { render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { RangeCalendar } from "@/components/selectors/RangeCalendar";
import { dayButton, pressDay } from "../support/calendar";
import { pressButton } from "../support/forms";

const june = (first, last) => ({ startDate: `2035-06-${first}`, endDate: `2035-06-${last}` });

async function showCalendar() {
  const onChange = jest.fn();
  function Chooser() {
    const [value, setValue] = useState(null);
    onChange.mockImplementation((range) => setValue(range));
    return (
      <RangeCalendar today="2035-06-05" taken={[june(10, 12)]} value={value} onChange={onChange} />
    );
  }
  render(<Chooser />);
  await screen.findByText("June 2035");
  return onChange;
}

test("the first tap gives that very day, and the second completes the range", async () => {
  const onChange = await showCalendar();

  await pressDay("2035-06-28");
  await pressDay("2035-06-30");

  expect(onChange.mock.calls).toEqual([
    [june(28, 28), false],
    [june(28, 30), true],
  ]);
});

test("tapping an earlier day starts again from it", async () => {
  const onChange = await showCalendar();

  await pressDay("2035-06-20");
  await pressDay("2035-06-15");

  expect(onChange).toHaveBeenLastCalledWith(june(15, 15), false);
});

test("a taken day says so, and ignores a tap", async () => {
  const onChange = await showCalendar();

  await pressDay("2035-06-11");

  expect(dayButton("2035-06-11")).toHaveAccessibleName("Monday 11 June, unavailable");
  expect(onChange).not.toHaveBeenCalled();
});

test("the past is out of reach", async () => {
  await showCalendar();

  expect(dayButton("2035-06-04")).toBeDisabled();
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
});

test("a range can run into the next month", async () => {
  const onChange = await showCalendar();

  await pressDay("2035-06-30");
  await pressButton("Next month");
  await pressDay("2035-07-02");

  expect(onChange).toHaveBeenLastCalledWith(
    { startDate: "2035-06-30", endDate: "2035-07-02" },
    true,
  );
});
