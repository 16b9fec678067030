import { DAY_MS, HOUR_MS, later } from "@outlend/shared/rules/dates";
import { checkBooking } from "../../src/models/bookings/checkBooking";
import { aBooking } from "../builders/bookings";
import { bookingCalls } from "../support/bookingCalls";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, read, loseJobs, passTime, passTimeUntil, pushesTo } = bookingCalls(server);

const remindersTo = (student) =>
  server.push.sent
    .filter(({ userId, data }) => userId === student.id && data.topic === "reminders")
    .map(({ title }) => title);
const timesTold = (student, title) => pushesTo(student).filter((each) => each === title).length;

test("the lister's word makes a booking returned", async () => {
  const { body } = await act(await aBooking(server, { state: "handed_over" }), "lister", "return");

  expect(body.state).toBe("returned");
});

test("the borrower's word only asks the lister to confirm", async () => {
  const booking = await aBooking(server, { state: "handed_over" });

  const { body } = await act(booking, "borrower", "return");
  await passTime();

  expect(body.state).toBe("handed_over");
  expect(pushesTo(booking.lister)).toContain("Confirm the return");
});

test("48 hours of silence after the borrower's word is a dispute", async () => {
  const booking = await aBooking(server, { state: "handed_over" });
  await act(booking, "borrower", "return");

  await passTime(48 * HOUR_MS);

  expect((await read(booking)).state).toBe("disputed");
});

test("a returned booking completes after 48 hours, and its deposit is released", async () => {
  const booking = await aBooking(server, { state: "returned" });

  await passTime(48 * HOUR_MS);

  expect((await read(booking)).state).toBe("completed");
  expect((await server.payments.totals()).heldMinor).toBe(0);
});

test("the borrower is reminded 24 hours before the due time, and at it", async () => {
  const booking = await aBooking(server, { state: "handed_over" });

  await passTimeUntil(later(booking.dueAt, -DAY_MS));
  await passTimeUntil(booking.dueAt);

  expect(remindersTo(booking.borrower)).toEqual(["Due back soon", "Due back now"]);
});

test("the lister's notice at the due time is a reminder too, so their phone shows only one", async () => {
  const booking = await aBooking(server, { state: "handed_over" });

  await passTimeUntil(booking.dueAt);

  expect(remindersTo(booking.lister)).toEqual(["Not back yet"]);
});

test("an outfit that is back brings no reminder", async () => {
  const booking = await aBooking(server, {
    state: "returned",
    startDate: "2035-06-01",
    endDate: "2035-06-02",
  });

  await passTimeUntil(booking.dueAt);

  expect(remindersTo(booking.borrower)).toEqual([]);
});

test("the hourly job alone makes an overdue booking late, and tells both", async () => {
  const booking = await aBooking(server, { state: "handed_over" });
  await loseJobs();
  server.clock.set(booking.dueAt);

  await runScheduledTask(server, "check_bookings");

  expect((await read(booking)).state).toBe("late");
  expect(pushesTo(booking.borrower)).toEqual(["Due back now"]);
  expect(pushesTo(booking.lister)).toEqual(["Not back yet"]);
});

test("several workers checking at once tell the borrower once", async () => {
  const booking = await aBooking(server, { state: "handed_over" });
  server.clock.set(booking.dueAt);

  await Promise.all([1, 2, 3].map(() => checkBooking(server, booking.id)));
  await passTime();

  expect(timesTold(booking.borrower, "Due back now")).toBe(1);
});

test("a late booking notifies both parties once a day", async () => {
  const booking = await aBooking(server, { state: "late" });

  for (let halfDays = 0; halfDays < 4; halfDays++) await passTime(DAY_MS / 2);

  expect(timesTold(booking.borrower, "Still overdue")).toBe(2);
  expect(timesTold(booking.lister, "Still overdue")).toBe(2);
});

test("after days of downtime, one late reminder goes out", async () => {
  const booking = await aBooking(server, { state: "late" });

  await passTime(4 * DAY_MS);

  expect(timesTold(booking.borrower, "Still overdue")).toBe(1);
});

test("a late booking can still be returned", async () => {
  const { body } = await act(await aBooking(server, { state: "late" }), "lister", "return");

  expect(body.state).toBe("returned");
});

test("seven days late is a dispute", async () => {
  const booking = await aBooking(server, { state: "late" });

  await passTime(7 * DAY_MS);

  expect((await read(booking)).state).toBe("disputed");
});
