import { DAY_MS } from "@outlend/shared/rules/dates";
import { ruleOnDispute } from "../../src/models/bookings/ruleOnDispute";
import { aBooking } from "../builders/bookings";
import { aLister } from "../builders/items";
import { aPhoto } from "../builders/photos";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, read, passTime, pushesTo, rowsOf } = bookingCalls(server);

const rule = ({ id }, amounts = {}) =>
  ruleOnDispute(server, id, {
    reason: "The hem is torn.",
    refundMinor: 0,
    awardMinor: 0,
    ...amounts,
  });

async function aDispute() {
  return aBooking(server, {
    state: "disputed",
    lister: await aLister(server, { payoutAccountId: "account_1" }),
  });
}

test.each([
  ["borrower", "accepted"],
  ["lister", "accepted"],
  ["borrower", "handed_over"],
  ["lister", "late"],
  ["borrower", "returned"],
])("a %s's report makes a booking that is %s disputed", async (role, state) => {
  const { body } = await act(await aBooking(server, { state }), role, "report", {
    reason: "other",
  });

  expect(body.state).toBe("disputed");
});

test("a report reaches the moderators with its photos", async () => {
  const booking = await aBooking(server, { state: "returned" });
  const report = {
    reason: "damaged",
    details: "Torn hem",
    photoIds: [(await aPhoto(server, booking.lister)).id],
  };

  await act(booking, "lister", "report", report);

  expect(await rowsOf("reports")).toMatchObject([
    { ...report, bookingId: booking.id, targetUserId: booking.borrowerId },
  ]);
});

test("a report can't use someone else's photo", async () => {
  const booking = await aBooking(server, { state: "returned" });
  const photoIds = [(await aPhoto(server, booking.borrower)).id];

  await act(booking, "lister", "report", { reason: "damaged", photoIds }).expect(400);
});

test("a report sent twice is stored once", async () => {
  const booking = await aBooking(server, { state: "accepted" });

  await Promise.all([1, 2].map(() => act(booking, "borrower", "report", { reason: "no_show" })));

  expect(await rowsOf("reports")).toHaveLength(1);
});

test("the other party can add their side to a dispute", async () => {
  await act(await aDispute(), "borrower", "report", { reason: "not_as_described" });

  expect(await rowsOf("reports")).toHaveLength(2);
});

test("a dispute keeps the deposit held and the earnings unpaid, however long it lasts", async () => {
  await aDispute();

  await passTime(30 * DAY_MS);

  expect(await server.payments.totals()).toMatchObject({ heldMinor: 4000, paidOutMinor: 0 });
});

test("a ruling refunds, awards without commission, and pays the lister the rest", async () => {
  const booking = await aDispute();

  await rule(booking, { refundMinor: 250, awardMinor: 1500 });
  await passTime();

  expect(await server.payments.totals()).toEqual({
    heldMinor: 0,
    capturedMinor: 2250 + 1500,
    refundedMinor: 250,
    paidOutMinor: 1800 + 1500,
  });
});

test("a ruling completes a booking that was handed over, with its reason", async () => {
  const booking = await aDispute();

  await rule(booking);

  expect((await read(booking)).timeline.at(-1)).toMatchObject({
    state: "completed",
    actor: "moderator",
    note: "The hem is torn.",
  });
});

test("a ruling cancels a booking that was never handed over", async () => {
  const booking = await aBooking(server, { state: "accepted" });
  await act(booking, "borrower", "report", { reason: "no_show" });

  await rule(booking, { refundMinor: 2250 });

  expect((await read(booking)).state).toBe("cancelled");
});

test.each([{ awardMinor: 4001 }, { refundMinor: 2251 }])(
  "a ruling of %j is too much",
  async (amounts) => {
    await expect(rule(await aDispute(), amounts)).rejects.toThrow(/at most/);
  },
);

test("a dispute is ruled on once", async () => {
  const booking = await aDispute();
  await rule(booking);

  await expect(rule(booking, { refundMinor: 100 })).rejects.toMatchObject({ code: "conflict" });
});

test("when the card refuses an award, the lister is told and still gets the rental", async () => {
  const booking = await aDispute();
  await server.payments.misbehave("capture", "refuse");

  await rule(booking, { awardMinor: 1500 });
  await passTime();

  expect(pushesTo(booking.lister)).toContain("The deposit couldn't be collected");
  expect(await server.payments.totals()).toMatchObject({ heldMinor: 0, paidOutMinor: 2025 });
});
