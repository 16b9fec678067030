import { ruleOnDispute } from "../../src/models/bookings/ruleOnDispute";
import { aBooking } from "../builders/bookings";
import { aFriendsItem } from "../builders/earnings";
import { aLister } from "../builders/items";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, read, passTime } = bookingCalls(server);
let lister, item;

const aRental = (state) => aBooking(server, { state, lister, item });
const statement = async () => (await server.as(lister).get("/me/earnings")).body.friends[0];
const markSettled = (owedMinor, runner = lister) =>
  server.as(runner).post(`/me/earnings/friends/${item.friendOwnerId}/settle`).send({ owedMinor });

beforeEach(async () => {
  lister = await aLister(server, { payoutAccountId: "account_1" });
  item = await aFriendsItem(server, lister, { payoutSharePct: 70 });
});

test("a friend at 70% of 20.25 gets 14.18, and the runner 6.07", async () => {
  const booking = await aRental("completed");

  expect(await read(booking, "lister")).toMatchObject({
    friendLabel: "Priya",
    friendShareMinor: 1418,
    runnerShareMinor: 607,
  });
});

test("the runner is paid the friend's share too", async () => {
  await aRental("completed");
  await passTime();

  expect((await server.payments.totals()).paidOutMinor).toBe(2025);
});

test("a share that changes after the request doesn't reach the booking", async () => {
  const booking = await aRental("requested");
  await server.db.updateTable("friendOwners").set({ payoutSharePct: 10 }).execute();

  const { body } = await act(booking, "lister", "accept");

  expect(body.friendShareMinor).toBe(1418);
});

test("a deposit award is split with the friend", async () => {
  const { id } = await aRental("disputed");

  await ruleOnDispute(server, id, { reason: "Stained.", refundMinor: 0, awardMinor: 1000 });
  await passTime();

  expect((await statement()).owedMinor).toBe(1418 + 700);
});

test("a statement keeps what is owed apart from what is still under way", async () => {
  await aRental("completed");
  await aRental("accepted");

  expect(await statement()).toMatchObject({ owedMinor: 1418, pendingMinor: 1418, settledMinor: 0 });
});

test("marking a statement as settled clears what is owed", async () => {
  await aRental("completed");

  const { body } = await markSettled(1418);

  expect(body).toMatchObject({ owedMinor: 0, settledMinor: 1418 });
});

test("a statement that has grown since it was shown isn't settled", async () => {
  await aRental("completed");
  await aRental("completed");

  await markSettled(1418).expect(409);

  expect((await statement()).owedMinor).toBe(2836);
});

test("nobody can settle another store's statement", async () => {
  await aRental("completed");

  await markSettled(1418, await aLister(server)).expect(404);
});
