import { DAY_MS } from "@outlend/shared/rules/dates";
import { aBooking, GOOD_CARD } from "../builders/bookings";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

// A connection for each of twenty accepts, so that none can run out of time waiting for one.
const server = serverForEachTest({ DATABASE_POOL_SIZE: "20" });
const { act, read, passTime, pushesTo, rowsOf } = bookingCalls(server);

const aRivalOf = ({ item, lister }, startDate = "2035-06-11") =>
  aBooking(server, { item, lister, startDate });

test("accepting 3 days at 7.50 charges 22.50, of which 2.25 is commission", async () => {
  const { body } = await act(await aBooking(server), "lister", "accept");

  expect(body).toMatchObject({ state: "accepted", commissionMinor: 225, runnerShareMinor: 2025 });
  expect(await server.payments.totals()).toMatchObject({ capturedMinor: 2250, heldMinor: 4000 });
});

test("accepting blocks the days", async () => {
  await aBooking(server, { state: "accepted" });

  expect(await rowsOf("blocks")).toMatchObject([
    { startDate: "2035-06-10", endDate: "2035-06-12", reason: "booking" },
  ]);
});

test("only the lister can accept", async () => {
  await act(await aBooking(server), "borrower", "accept").expect(403);
});

test("accepting declines an overlapping request and voids its holds", async () => {
  const booking = await aBooking(server);
  const rival = await aRivalOf(booking);

  await act(booking, "lister", "accept");
  await passTime();

  expect((await read(rival)).state).toBe("declined");
  expect((await server.payments.totals()).heldMinor).toBe(booking.depositMinor);
});

test("accepting leaves a request for the next day open", async () => {
  const booking = await aBooking(server);
  const next = await aRivalOf(booking, "2035-06-13");

  await act(booking, "lister", "accept");

  expect((await read(next)).state).toBe("requested");
});

test.each([2, 20])(
  "%i overlapping accepts at once give one booking and one capture",
  async (count) => {
    const requests = [await aBooking(server)];
    while (requests.length < count) requests.push(await aRivalOf(requests[0]));

    const answers = await Promise.all(requests.map((request) => act(request, "lister", "accept")));

    expect(answers.map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(count - 1).fill(409),
    ]);
    expect(await rowsOf("blocks")).toHaveLength(1);
    expect((await server.payments.totals()).capturedMinor).toBe(2250);
  },
);

test("days that the owner kept after the request can't be accepted", async () => {
  const booking = await aBooking(server);
  const kept = { itemId: booking.itemId, startDate: "2035-06-12", endDate: "2035-06-12" };
  await server.db
    .insertInto("blocks")
    .values({ ...kept, reason: "owner" })
    .execute();

  const { body } = await act(booking, "lister", "accept");

  expect(body.error.code).toBe("dates_taken");
});

test("a refused capture gives 402, and leaves a request with no Block", async () => {
  const booking = await aBooking(server);
  await server.payments.misbehave("capture", "refuse");

  await act(booking, "lister", "accept").expect(402);

  expect(await read(booking)).toMatchObject({ state: "requested", nextAction: "replaceCard" });
  expect(await rowsOf("blocks")).toEqual([]);
});

test("the borrower is told of a refused capture", async () => {
  const booking = await aBooking(server);
  await server.payments.misbehave("capture", "refuse");

  await act(booking, "lister", "accept");
  await passTime();

  expect(pushesTo(booking.borrower)).toEqual(["Your card was refused"]);
});

test("another card saves a request whose capture was refused", async () => {
  const booking = await aBooking(server);
  await server.payments.misbehave("capture", "refuse", 1);
  await act(booking, "lister", "accept");

  await act(booking, "borrower", "card", { card: GOOD_CARD }).expect(200);
  await act(booking, "lister", "accept").expect(200);
  await passTime();

  expect(await server.payments.totals()).toMatchObject({ capturedMinor: 2250, heldMinor: 4000 });
});

test("declining voids both holds", async () => {
  const { body } = await act(await aBooking(server), "lister", "decline");
  await passTime();

  expect(body.state).toBe("declined");
  expect((await server.payments.totals()).heldMinor).toBe(0);
});

test("an unanswered request expires as declined after 24 hours", async () => {
  const booking = await aBooking(server);

  await passTime(DAY_MS);

  expect((await read(booking)).state).toBe("declined");
  expect((await server.payments.totals()).heldMinor).toBe(0);
});

test("an accept after 24 hours is refused as expired, even before the job has run", async () => {
  const booking = await aBooking(server);
  server.clock.advance(DAY_MS);

  const { body } = await act(booking, "lister", "accept");

  expect(body.error.code).toBe("expired");
});

test("an accept after the due time is refused as expired", async () => {
  const booking = await aBooking(server, { startDate: "2035-06-01", endDate: "2035-06-01" });
  server.clock.set(booking.dueAt);

  const { body } = await act(booking, "lister", "accept");

  expect(body.error.code).toBe("expired");
});
