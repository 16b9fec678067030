import { HOUR_MS } from "@outlend/shared/rules/dates";
import { findBooking } from "../../src/models/bookings/bookingRow";
import { closeBookingsBetween } from "../../src/models/bookings/closeBookingsBetween";
import { closeBookingsOfDeleted } from "../../src/models/bookings/closeBookingsOfDeleted";
import { closeBookingsOfSuspended } from "../../src/models/bookings/closeBookingsOfSuspended";
import { confirmReturnAsModerator } from "../../src/models/bookings/returnItem";
import { aBooking } from "../builders/bookings";
import { aLister } from "../builders/items";
import { bookingCalls } from "../support/bookingCalls";
import { changeRow } from "../support/rows";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, read, passTime } = bookingCalls(server);

async function suspend(student) {
  await changeRow(server, "users", student, { suspended: true });
  await closeBookingsOfSuspended(server, student.id);
}

describe("a block", () => {
  test.each([
    ["requested", "cancelled"],
    ["accepted", "disputed"],
    ["handed_over", "disputed"],
    ["late", "disputed"],
    ["returned", "returned"],
  ])("leaves a booking that was %s %s", async (state, after) => {
    const booking = await aBooking(server, { state });

    await closeBookingsBetween(server, booking.listerId, booking.borrowerId);

    expect((await read(booking)).state).toBe(after);
  });

  test("leaves the blocker's bookings with others alone", async () => {
    const booking = await aBooking(server);
    const other = await aBooking(server, { lister: booking.lister });

    await closeBookingsBetween(server, booking.listerId, booking.borrowerId);

    expect((await read(other)).state).toBe("requested");
  });
});

describe("a suspension", () => {
  test("cancels a booking that starts today with a full refund", async () => {
    const booking = await aBooking(server, { state: "accepted", startDate: "2035-06-01" });

    await suspend(booking.borrower);
    await passTime();

    expect(await server.payments.totals()).toMatchObject({ refundedMinor: 2250, heldMinor: 0 });
  });

  test("opens a case for an outfit that is out", async () => {
    const booking = await aBooking(server, { state: "handed_over" });

    await suspend(booking.lister);

    expect((await findBooking(server, booking.id)).caseOpenedAt).toEqual(server.clock.now());
  });

  test("lets a moderator close that case by confirming the return", async () => {
    const booking = await aBooking(server, { state: "handed_over" });
    await suspend(booking.lister);

    await confirmReturnAsModerator(server, booking.id);

    expect(await findBooking(server, booking.id)).toMatchObject({
      state: "returned",
      caseOpenedAt: null,
    });
  });

  test("leaves the student their booking to read, with no buttons", async () => {
    const booking = await aBooking(server, { state: "handed_over" });

    await suspend(booking.borrower);

    expect(await read(booking)).toMatchObject({ actions: [], nextAction: null, canMessage: false });
  });

  test("leaves the other party a button that works", async () => {
    const booking = await aBooking(server, { state: "handed_over" });

    await suspend(booking.borrower);

    expect((await read(booking, "lister")).nextAction).toBe("confirmReturn");
    await act(booking, "lister", "return").expect(200);
  });
});

describe("deleting an account", () => {
  test.each(["accepted", "handed_over", "late", "disputed"])(
    "is refused while a booking is %s",
    async (state) => {
      const { borrowerId } = await aBooking(server, { state });

      await expect(closeBookingsOfDeleted(server, borrowerId)).rejects.toThrow(
        /Velvet mini is still under way/,
      );
    },
  );

  test("cancels its open requests", async () => {
    const booking = await aBooking(server);

    await closeBookingsOfDeleted(server, booking.listerId);

    expect((await read(booking)).state).toBe("cancelled");
  });

  test("lets a returned booking run its course, payout included", async () => {
    const lister = await aLister(server, { payoutAccountId: "account_1" });
    await aBooking(server, { state: "returned", lister });

    await closeBookingsOfDeleted(server, lister.id);
    await passTime(48 * HOUR_MS);

    expect(await server.payments.totals()).toMatchObject({ heldMinor: 0, paidOutMinor: 2025 });
  });

  test("still pays earnings that were waiting on a refund", async () => {
    const lister = await aLister(server, { payoutAccountId: "account_1" });
    const booking = await aBooking(server, { state: "accepted", lister, startDate: "2035-06-01" });
    await act(booking, "borrower", "cancel");

    await closeBookingsOfDeleted(server, lister.id);
    await passTime();

    expect((await server.payments.totals()).paidOutMinor).toBe(1012);
  });
});

test.each([
  ["suspended", { suspended: true }],
  ["deleted", { deletedAt: new Date("2035-06-01") }],
])("a booking whose lister is %s opens and explains", async (_case, columns) => {
  const booking = await aBooking(server, { state: "returned" });

  await changeRow(server, "users", booking.lister, columns);

  expect(await read(booking)).toMatchObject({
    guidance: expect.stringContaining("The lister's account is no longer active."),
    canMessage: false,
  });
});
