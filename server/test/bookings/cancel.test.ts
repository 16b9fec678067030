import { HOUR_MS, later } from "@outlend/shared/rules/dates";
import { aBooking } from "../builders/bookings";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, read, passTime, rowsOf } = bookingCalls(server);

async function anAcceptedBooking({ msBeforeStart }) {
  const booking = await aBooking(server, { state: "accepted", startDate: "2035-06-05" });
  server.clock.set(later(booking.startsAt, -msBeforeStart));
  return booking;
}

test("cancelling a request voids its holds", async () => {
  const { body } = await act(await aBooking(server), "borrower", "cancel");
  await passTime();

  expect(body.state).toBe("cancelled");
  expect(await server.payments.totals()).toMatchObject({ heldMinor: 0, capturedMinor: 0 });
});

test("cancelling after accept frees the days and releases the deposit", async () => {
  await act(await aBooking(server, { state: "accepted" }), "borrower", "cancel");
  await passTime();

  expect(await rowsOf("blocks")).toEqual([]);
  expect((await server.payments.totals()).heldMinor).toBe(0);
});

test.each([
  ["borrower", "just over 48 hours", 2250, 48 * HOUR_MS + 1],
  ["borrower", "exactly 48 hours", 1125, 48 * HOUR_MS],
  ["lister", "an hour", 2250, HOUR_MS],
])("a %s cancelling %s before the start refunds %i", async (role, _when, refund, msBeforeStart) => {
  await act(await anAcceptedBooking({ msBeforeStart }), role, "cancel");
  await passTime();

  expect((await server.payments.totals()).refundedMinor).toBe(refund);
});

test("after a half refund, commission is taken on the rest", async () => {
  const booking = await anAcceptedBooking({ msBeforeStart: HOUR_MS });

  await act(booking, "borrower", "cancel");

  expect(await read(booking, "lister")).toMatchObject({
    refundMinor: 1125,
    commissionMinor: 113,
    runnerShareMinor: 1012,
  });
});

test("the refund is shown before cancelling", async () => {
  const booking = await anAcceptedBooking({ msBeforeStart: HOUR_MS });

  expect((await read(booking)).cancelRefundMinor).toBe(1125);
});

test.each([
  ["a full refund", 2250],
  ["no charge at all", null],
])("a borrower who was shown %s isn't cancelled at half", async (_shown, cancelRefundMinor) => {
  const booking = await anAcceptedBooking({ msBeforeStart: HOUR_MS });

  const { body } = await act(booking, "borrower", "cancel", { cancelRefundMinor });

  expect(body.error.code).toBe("price_changed");
});

test("the other party is emailed about a cancellation", async () => {
  const booking = await aBooking(server, { state: "accepted" });

  await act(booking, "lister", "cancel");
  await passTime();

  expect(server.mail.sent).toContainEqual(
    expect.objectContaining({ to: booking.borrower.email, subject: "Booking cancelled" }),
  );
});

test("a booking can't be cancelled once it is handed over", async () => {
  await act(await aBooking(server, { state: "handed_over" }), "borrower", "cancel").expect(409);
});
