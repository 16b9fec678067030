import { Settings } from "luxon";
import { aBooking } from "../builders/bookings";
import { aCampus } from "../builders/campuses";
import { aLister, anItem } from "../builders/items";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { checkOut } = bookingCalls(server);

async function request(startDate, endDate, timeZone = "Australia/Sydney") {
  const campus = await aCampus(server, { timeZone });
  const item = await anItem(server, await aLister(server, { campusId: campus.id }));
  return checkOut(await aStudent(server), item, { startDate, endDate });
}

afterEach(() => {
  Settings.defaultZone = "system";
});

test("starting and ending today is one day's rental", async () => {
  const { body } = await request("2035-06-01", "2035-06-01");

  expect(body).toMatchObject({ days: 1, rentalMinor: 750 });
});

test.each(["America/Los_Angeles", "Pacific/Kiritimati"])(
  "a server in %s makes a Perth rental due at 8 pm in Perth",
  async (serverZone) => {
    Settings.defaultZone = serverZone;

    const { body } = await request("2035-06-10", "2035-06-12", "Australia/Perth");

    expect(body).toMatchObject({ endDate: "2035-06-12", dueAt: "2035-06-12T12:00:00.000Z" });
  },
);

test.each([
  ["yesterday", "2035-05-31", "2035-06-02", /already passed/],
  ["a last day before the first", "2035-06-12", "2035-06-10", /before the first/],
  ["15 days", "2035-06-10", "2035-06-24", /14 days at most/],
  ["181 days ahead", "2035-11-29", "2035-11-29", /180 days ahead/],
])("a request for %s is refused", async (_case, startDate, endDate, reason) => {
  const { body } = await request(startDate, endDate);

  expect(body.error.fields.startDate).toMatch(reason);
});

test("today can't be requested once it is 8 pm", async () => {
  server.clock.set("2035-06-01T20:00:00+10:00");

  const { body } = await request("2035-06-01", "2035-06-01");

  expect(body.error.message).toMatch(/too late for today/);
});

test.each([
  ["2035-06-09", "2035-06-13", 409],
  ["2035-06-11", "2035-06-13", 409],
  ["2035-06-12", "2035-06-12", 409],
  ["2035-06-13", "2035-06-14", 201],
])("with 10–12 June booked, %s to %s answers %i", async (startDate, endDate, status) => {
  const { item } = await aBooking(server, { state: "accepted" });

  await checkOut(await aStudent(server), item, { startDate, endDate }).expect(status);
});
