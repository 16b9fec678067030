import { hideItem } from "../../src/models/items/hideItem";
import { aBooking } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

async function aHiddenItem() {
  const lister = await aLister(server);
  const item = await anItem(server, lister);
  await hideItem(server, item.id);
  return { lister, item };
}

test("a hidden item, its link and its photos are out of a borrower's reach", async () => {
  const { item } = await aHiddenItem();
  const borrower = server.as(await aStudent(server));

  expect((await borrower.get("/items")).body.results).toEqual([]);
  await borrower.get(`/items/${item.id}`).expect(404);
  await borrower.get(`/photos/${item.photoIds[0]}/full.jpg`).expect(404);
});

test("a request doesn't keep a hidden item's photos public", async () => {
  const { item } = await aBooking(server);

  await hideItem(server, item.id);

  await server.visitor.get(`/photos/${item.photoIds[0]}/full.jpg`).expect(404);
});

test.each([
  ["relist", { status: "live" }],
  ["reword", { title: "Something else" }],
])("the lister can't %s a hidden item", async (_action, changes) => {
  const { lister, item } = await aHiddenItem();

  const { status, body } = await server.as(lister).patch(`/items/${item.id}`).send(changes);

  expect([status, body.error.message]).toEqual([403, expect.stringMatching(/moderator/)]);
});

test("the lister finds a hidden item among their paused ones", async () => {
  const { lister } = await aHiddenItem();

  const { body } = await server.as(lister).get("/me/items?status=paused");

  expect(body.results).toMatchObject([{ hidden: true }]);
});

test("the lister is told once, however often it is hidden", async () => {
  const { lister, item } = await aHiddenItem();

  await hideItem(server, item.id);

  const notices = await server.db.selectFrom("notifications").select(["userId", "body"]).execute();
  expect(notices).toEqual([{ userId: lister.id, body: expect.stringContaining(item.title) }]);
});
