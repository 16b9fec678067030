import { DAY_MS } from "@outlend/shared/rules/dates";
import { aBooking, GOOD_CARD, REFUSED_CARD } from "../builders/bookings";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, read, passTime, pushesTo } = bookingCalls(server);
let booking;

const handOver = () => act(booking, "borrower", "handover", { code: booking.handoverCode });
const heldMinor = async () => (await server.payments.totals()).heldMinor;

beforeEach(async () => {
  booking = await aBooking(server, { state: "accepted", startDate: "2035-07-01" });
});

test("a booking 30 days ahead has exactly one live deposit hold on each of them", async () => {
  const held = new Set();
  for (let day = 0; day < 30; day++) {
    await passTime(DAY_MS);
    held.add(await heldMinor());
  }

  expect([...held]).toEqual([4000]);
});

test("a handover renews a deposit that lapsed while the jobs were down", async () => {
  server.clock.advance(30 * DAY_MS);

  await handOver().expect(200);

  expect(await heldMinor()).toBe(4000);
});

test("a handover waits when the deposit has lapsed and the gateway is down", async () => {
  await server.payments.misbehave("renew", "fail");
  server.clock.advance(30 * DAY_MS);

  await handOver().expect(409);
});

test("a deposit that lapsed in an outage is held again once the gateway is back", async () => {
  await server.payments.misbehave("renew", "fail");
  await passTime(8 * DAY_MS);

  await server.payments.recover();
  await passTime();

  expect((await read(booking)).cardProblem).toBeNull();
  expect(await heldMinor()).toBe(4000);
});

describe("when the card refuses a renewal", () => {
  beforeEach(async () => {
    await server.payments.misbehave("renew", "refuse");
    await passTime(6 * DAY_MS);
  });

  test("both parties are told", () => {
    expect(pushesTo(booking.borrower)).toContain("The deposit needs another card");
    expect(pushesTo(booking.lister)).toContain("The deposit needs another card");
  });

  test("the handover waits", async () => {
    const { body } = await handOver().expect(409);

    expect(body.error.message).toMatch(/another card/);
  });

  test("another card lets the handover go ahead", async () => {
    await act(booking, "borrower", "card", { card: GOOD_CARD });

    await handOver().expect(200);
  });

  test("another card, tapped twice, takes over the one deposit hold", async () => {
    await Promise.all(
      [1, 2].map(() => act(booking, "borrower", "card", { card: GOOD_CARD }).expect(200)),
    );
    await passTime();

    expect(await heldMinor()).toBe(4000);
  });

  test("a second refused card gives 402", async () => {
    await act(booking, "borrower", "card", { card: REFUSED_CARD }).expect(402);
  });
});
