import { aBooking } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const JESS = { label: "Jess", payoutSharePct: 70 };

async function aStoreRunner() {
  const lister = await aLister(server);
  const api = server.as(lister);
  const { body: friend } = await api.post("/me/store/friends").send(JESS).expect(201);
  return { lister, api, friend, path: `/me/store/friends/${friend.id}` };
}

const storedFriends = () =>
  server.db.selectFrom("friendOwners").select(["label", "archived"]).execute();

test("a friend's share can be changed", async () => {
  const { api, friend, path } = await aStoreRunner();

  await api.put(path).send({ ...JESS, payoutSharePct: 50 });

  expect((await api.get("/me/store")).body.friends).toEqual([{ ...friend, payoutSharePct: 50 }]);
});

test.each([-1, 101, 33.5])("a share of %d is refused", async (payoutSharePct) => {
  const { api } = await aStoreRunner();

  const { body } = await api.post("/me/store/friends").send({ label: "Ana", payoutSharePct });

  expect(body.error.fields.payoutSharePct).toMatch(/0 to 100/);
});

test("two friends can't share a label", async () => {
  const { api } = await aStoreRunner();

  const { body } = await api.post("/me/store/friends").send({ ...JESS, label: " jess" });

  expect(body.error.fields.label).toMatch(/already have/);
});

test("a friend with no history is deleted", async () => {
  const { api, path } = await aStoreRunner();

  await api.delete(path).expect(204);

  expect(await storedFriends()).toEqual([]);
});

test("a friend whose outfit was booked is archived, not deleted", async () => {
  const { lister, api, friend, path } = await aStoreRunner();
  const item = await anItem(server, lister, { friendOwnerId: friend.id });
  await aBooking(server, { lister, item });
  await api.patch(`/items/${item.id}`).send({ friendOwnerId: null });

  await api.delete(path).expect(204);

  expect(await storedFriends()).toEqual([{ label: "Jess", archived: true }]);
  expect((await api.get("/me/store")).body.friends).toEqual([]);
});

test("a friend who still has items in the store can't be removed", async () => {
  const { lister, api, friend, path } = await aStoreRunner();
  await anItem(server, lister, { friendOwnerId: friend.id });

  expect((await api.delete(path)).status).toBe(409);
});

test.each(["put", "delete"])("another store's friend isn't found by %s", async (method) => {
  const { path } = await aStoreRunner();
  const stranger = server.as(await aLister(server));

  expect((await stranger[method](path).send(JESS)).status).toBe(404);
});
