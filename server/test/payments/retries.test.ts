import { DAY_MS, MINUTE_MS } from "@outlend/shared/rules/dates";
import { aBooking, REFUSED_CARD } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, checkOut, read, loseJobs, passTime, rowsOf } = bookingCalls(server);

describe("checkout", () => {
  let tap;
  beforeEach(async () => {
    const item = await anItem(server, await aLister(server));
    const borrower = await aStudent(server);
    tap = (fields) => checkOut(borrower, item, { key: "one-key", ...fields });
  });

  test("a double tap makes one booking and one pair of holds", async () => {
    const [first, second] = await Promise.all([tap().expect(201), tap().expect(201)]);

    expect(second.body.id).toBe(first.body.id);
    expect((await server.payments.totals()).heldMinor).toBe(6250);
  });

  test("a retry after a lost answer reuses the holds", async () => {
    await server.payments.misbehave("authorise", "workThenFail", 1);
    await tap().expect(503);

    await tap().expect(201);

    expect((await server.payments.totals()).heldMinor).toBe(6250);
  });

  test("holds whose answer was lost are voided when nobody retries", async () => {
    await server.payments.misbehave("authorise", "workThenFail", 1);
    await tap().expect(503);

    await passTime(10 * MINUTE_MS);

    expect(await rowsOf("holds")).toMatchObject([{ status: "released" }, { status: "released" }]);
    expect((await server.payments.totals()).heldMinor).toBe(0);
  });

  test("when one of the two holds is refused, the other is voided", async () => {
    await server.payments.misbehave("authorise", "refuse", 1);

    await tap().expect(402);
    await passTime();

    expect((await server.payments.totals()).heldMinor).toBe(0);
  });

  test("the same key works with another card after a refusal", async () => {
    await tap({ card: REFUSED_CARD }).expect(402);

    await tap().expect(201);
  });

  test("the same request under two keys at once ends with one pair of holds", async () => {
    const answers = await Promise.all([tap(), tap({ key: "another-key" })]);
    await passTime();

    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect((await server.payments.totals()).heldMinor).toBe(6250);
  });

  test("a key can't be reused for other dates", async () => {
    await tap();

    await tap({ startDate: "2035-07-01" }).expect(409);
  });
});

describe("accept", () => {
  test("a double tap succeeds twice and charges once", async () => {
    const booking = await aBooking(server);

    await Promise.all([1, 2].map(() => act(booking, "lister", "accept").expect(200)));

    expect(await rowsOf("ledger")).toMatchObject([{ capturedMinor: 2250 }]);
  });

  test("a gateway that hangs gives 503, and the booking shows as processing", async () => {
    const booking = await aBooking(server);
    server.settings.PAYMENT_TIMEOUT_MS = 20;
    await server.payments.misbehave("capture", "hang");

    await act(booking, "lister", "accept").expect(503);

    expect(await read(booking)).toMatchObject({ state: "requested", processing: true });
  });

  async function anAcceptWhoseAnswerWasLost() {
    const lister = await aLister(server, { payoutAccountId: "account_1" });
    const booking = await aBooking(server, { lister });
    await server.payments.misbehave("capture", "workThenFail", 1);
    await act(booking, "lister", "accept").expect(503);
    return booking;
  }

  test("a retry after a lost answer charges once", async () => {
    await act(await anAcceptWhoseAnswerWasLost(), "lister", "accept").expect(200);

    expect(await rowsOf("ledger")).toMatchObject([{ capturedMinor: 2250 }]);
  });

  test("a charge that was never recorded is finished within a minute, even without its job", async () => {
    const booking = await anAcceptWhoseAnswerWasLost();
    await loseJobs();

    await passTime(MINUTE_MS);

    expect((await read(booking)).state).toBe("accepted");
  });

  test("a retry that finds the request expired refunds the charge, and pays nobody", async () => {
    const booking = await anAcceptWhoseAnswerWasLost();
    server.clock.advance(DAY_MS);

    await act(booking, "lister", "accept").expect(409);
    await passTime();

    expect(await server.payments.totals()).toMatchObject({ refundedMinor: 2250, paidOutMinor: 0 });
  });

  test("a charge that comes to light after the request expired is refunded", async () => {
    await anAcceptWhoseAnswerWasLost();

    await passTime(DAY_MS);

    expect(await server.payments.totals()).toMatchObject({ refundedMinor: 2250, heldMinor: 0 });
  });
});

describe("a refund", () => {
  test.each([
    ["workThenFail", MINUTE_MS],
    ["fail", MINUTE_MS],
    ["refuse", DAY_MS],
  ])("is made once after the gateway's %s", async (fault, wait) => {
    const booking = await aBooking(server, { state: "accepted", startDate: "2035-06-02" });
    await server.payments.misbehave("refund", fault, 1);
    await act(booking, "borrower", "cancel");
    await passTime();

    await passTime(wait);

    expect((await server.payments.totals()).refundedMinor).toBe(1125);
    expect(await rowsOf("ledger")).toMatchObject([{ kind: "rental" }, { kind: "refund" }]);
  });
});
