import { DAY_MS } from "@outlend/shared/rules/dates";
import { ruleOnDispute } from "../../src/models/bookings/ruleOnDispute";
import { aBooking } from "../builders/bookings";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, read, passTime } = bookingCalls(server);

const guidanceOn = async (booking, role = "borrower") => (await read(booking, role)).guidance;

test("an expired request doesn't read as turned down", async () => {
  const booking = await aBooking(server);

  await passTime(DAY_MS);

  expect(await guidanceOn(booking)).toBe(
    "This request wasn't accepted in time. Nothing was charged.",
  );
});

test("a request that lost its days says so", async () => {
  const booking = await aBooking(server);

  await aBooking(server, { state: "accepted", item: booking.item });

  expect(await guidanceOn(booking)).toContain("Those days went to another booking.");
});

test("a late cancellation gives the amount refunded", async () => {
  const booking = await aBooking(server, { state: "accepted", startDate: "2035-06-02" });

  await act(booking, "borrower", "cancel");

  expect(await guidanceOn(booking)).toBe(
    "You cancelled this booking. $11.25 of the rental is refunded. The deposit is released.",
  );
});

test("a ruling gives its reason and its award", async () => {
  const booking = await aBooking(server, { state: "disputed" });

  await ruleOnDispute(server, booking.id, { reason: "Torn.", refundMinor: 0, awardMinor: 1500 });

  expect(await guidanceOn(booking)).toBe(
    "A moderator has ruled: “Torn.” $15.00 of the deposit goes to the lister.",
  );
});

test("a dispute over an outfit that is still out says who sorts out its return", async () => {
  const booking = await aBooking(server, { state: "disputed" });

  expect(await guidanceOn(booking)).toContain("will help with the outfit's return");
});

test.each(["borrower", "lister"])(
  "the %s of a later booking learns that an earlier rental comes first",
  async (role) => {
    const { item, lister } = await aBooking(server, { state: "handed_over" });
    const next = await aBooking(server, {
      state: "accepted",
      item,
      lister,
      startDate: "2035-07-01",
    });

    expect(await guidanceOn(next, role)).toContain("It's booked.");
  },
);
