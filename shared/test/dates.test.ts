import fc from "fast-check";
import { addDays, countDays, rangesOverlap, rentalDatesProblem, rentalDueAt } from "../rules/dates";

const SYDNEY = "Australia/Sydney";
const range = (startDate, endDate) => ({ startDate, endDate });
const problemAt = (time, dates) =>
  rentalDatesProblem(dates, new Date(`2035-06-01T${time}+10:00`), SYDNEY);

test("both ends of any range count, across months and daylight saving", () => {
  const countsBothEnds = fc.property(fc.nat(2000), fc.nat(30), (offset, nights) => {
    const start = addDays("2035-01-01", offset);
    expect(countDays(range(start, addDays(start, nights)))).toBe(nights + 1);
  });

  fc.assert(countsBothEnds, { seed: 1 });
});

test.each([
  ["2035-06-12", true],
  ["2035-06-13", false],
])("whether a range from %s overlaps 10–12 June is %s", (start, overlaps) => {
  expect(rangesOverlap(range("2035-06-10", "2035-06-12"), range(start, "2035-06-14"))).toBe(
    overlaps,
  );
});

test.each([
  ["2035-06-12", SYDNEY, "2035-06-12T10:00:00.000Z"],
  ["2035-10-07", SYDNEY, "2035-10-07T09:00:00.000Z"],
  ["2035-06-12", "Australia/Perth", "2035-06-12T12:00:00.000Z"],
])("a rental ending %s in %s is due at 8 pm there", (endDate, timeZone, dueAt) => {
  expect(rentalDueAt(endDate, timeZone).toISOString()).toBe(dueAt);
});

test("fourteen days from today can be rented", () => {
  expect(problemAt("07:00", range("2035-06-01", "2035-06-14"))).toBeNull();
});

test.each([
  ["fifteen days", "2035-06-01", "2035-06-15", /14 days/],
  ["a start that was yesterday at the campus", "2035-05-31", "2035-06-02", /passed/],
  ["a start 181 days ahead", "2035-11-29", "2035-11-29", /180 days/],
  ["an end before the start", "2035-06-05", "2035-06-04", /before the first/],
])("%s is refused with its reason", (_case, start, end, reason) => {
  expect(problemAt("07:00", range(start, end))).toMatch(reason);
});

test("today alone can't be rented once 8 pm has come", () => {
  expect(problemAt("20:00", range("2035-06-01", "2035-06-01"))).toMatch(/too late/);
});
