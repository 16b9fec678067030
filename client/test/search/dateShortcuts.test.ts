import { dateShortcuts } from "@/hooks/search/dateShortcuts";

const datesOf = (name, today) =>
  dateShortcuts(today).find((shortcut) => shortcut.name === name)?.dates;

const MONDAY = "2035-06-04";
const FRIDAY = "2035-06-08";
const SATURDAY = "2035-06-09";
const SUNDAY = "2035-06-10";

test("a weekend runs from Friday to Sunday", () => {
  expect(datesOf("This weekend", MONDAY)).toEqual({ startDate: FRIDAY, endDate: SUNDAY });
});

test("on a Friday, this Friday is today", () => {
  expect(datesOf("This Friday", FRIDAY)).toEqual({ startDate: FRIDAY, endDate: FRIDAY });
});

test("a day that has passed isn't offered", () => {
  expect(datesOf("This Friday", SATURDAY)).toBeUndefined();
});

test("a weekend under way starts today", () => {
  expect(datesOf("This weekend", SATURDAY)).toEqual({ startDate: SATURDAY, endDate: SUNDAY });
});

test("on a Sunday, next Friday is five days away", () => {
  expect(datesOf("Next Friday", SUNDAY).startDate).toBe("2035-06-15");
});
