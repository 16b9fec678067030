import { HOUR_MS, later } from "@outlend/shared/rules/dates";
import { aBooking } from "../builders/bookings";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, read, passTimeUntil, pushesTo } = bookingCalls(server);

const enter = (booking, code) => act(booking, "borrower", "handover", { code });

function miss(booking, times = 1) {
  const wrongCode = booking.handoverCode === "0000" ? "1111" : "0000";
  return Promise.all(Array.from({ length: times }, () => enter(booking, wrongCode)));
}

describe("the code", () => {
  let booking;
  beforeEach(async () => {
    booking = await aBooking(server, { state: "accepted" });
  });

  test("the right code hands the outfit over", async () => {
    const { body } = await enter(booking, booking.handoverCode);

    expect(body.state).toBe("handed_over");
  });

  test("a wrong code leaves the booking accepted", async () => {
    await miss(booking);

    expect((await read(booking)).state).toBe("accepted");
  });

  test("the lister can't enter their own code", async () => {
    await act(booking, "lister", "handover", { code: booking.handoverCode }).expect(403);
  });

  test("five misses lock even the right code out", async () => {
    await miss(booking, 5);

    await enter(booking, booking.handoverCode).expect(409);
  });

  test("of many guesses at once, only five are tried", async () => {
    const answers = await miss(booking, 12);

    expect(answers.filter(({ status }) => status === 400)).toHaveLength(5);
  });

  test("a new code unlocks the handover", async () => {
    await miss(booking, 5);

    const { body } = await act(booking, "lister", "new-code");

    await enter(booking, body.handoverCode).expect(200);
  });

  test("a new code ends the old one", async () => {
    await act(booking, "lister", "new-code");

    await enter(booking, booking.handoverCode).expect(400);
  });
});

describe("with no handover by the due time", () => {
  test("both are asked what happened, and the money stays put", async () => {
    const booking = await aBooking(server, { state: "accepted" });

    await passTimeUntil(booking.dueAt);

    expect(pushesTo(booking.borrower)).toContain("What happened?");
    expect(pushesTo(booking.lister)).toContain("What happened?");
    expect(await server.payments.totals()).toMatchObject({ heldMinor: 4000, refundedMinor: 0 });
  });

  test("48 hours without a report is a late cancellation", async () => {
    const booking = await aBooking(server, { state: "accepted" });

    await passTimeUntil(later(booking.dueAt, 48 * HOUR_MS));

    expect(await read(booking)).toMatchObject({ state: "cancelled", refundMinor: 1125 });
  });
});

describe("with the outfit still out when the next rental starts", () => {
  let first, next;
  beforeEach(async () => {
    first = await aBooking(server, { state: "handed_over" });
    const { item, lister } = first;
    next = await aBooking(server, { state: "accepted", item, lister, startDate: "2035-06-13" });
    await passTimeUntil(next.startsAt);
  });

  test("the next borrower is told", () => {
    expect(pushesTo(next.borrower)).toContain("Your outfit isn't back yet");
  });

  test("the next borrower may cancel for a full refund", async () => {
    const { body } = await act(next, "borrower", "cancel");

    expect(body.refundMinor).toBe(2250);
  });

  test("a next borrower who does nothing is refunded in full", async () => {
    await passTimeUntil(later(next.dueAt, 48 * HOUR_MS));

    expect((await read(next)).refundMinor).toBe(2250);
  });

  test("there is no second handover", async () => {
    await enter(next, next.handoverCode).expect(409);
  });

  test("the handover goes ahead once the outfit is back", async () => {
    await act(first, "lister", "return");

    await enter(next, next.handoverCode).expect(200);
  });
});
