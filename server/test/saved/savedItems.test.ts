import { MAX_SAVED_ITEMS } from "@outlend/shared/contracts/saved";
import { aUserBlock } from "../builders/blocks";
import { aMarket } from "../search/market";
import { changeRow } from "../support/rows";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

const save = (item) => server.as(market.borrower).put(`/me/saved-items/${item.id}`);
const savedIds = async (student = undefined) =>
  (await market.get("/me/saved-item-ids", {}, student)).itemIds;

async function aSavedItem(overrides = {}) {
  const item = await market.list(overrides);
  await save(item).expect(204);
  server.clock.advance(1);
  return item;
}

test("saved outfits are paged, latest first", async () => {
  for (const title of ["First", "Second", "Third"]) await aSavedItem({ title });
  const first = await market.get("/me/saved-items", { limit: 2 });
  const second = await market.get("/me/saved-items", { cursor: first.nextCursor });
  expect([...first.results, ...second.results].map((item) => item.title)).toEqual([
    "Third",
    "Second",
    "First",
  ]);
});

test("saving twice saves once", async () => {
  const item = await aSavedItem();
  await save(item).expect(204);
  expect(await savedIds()).toEqual([item.id]);
});

test("a saved outfit can be removed", async () => {
  const item = await aSavedItem();
  await server.as(market.borrower).delete(`/me/saved-items/${item.id}`).expect(204);
  expect(await savedIds()).toEqual([]);
});

test("what one student saves is not saved for another", async () => {
  await aSavedItem();
  expect(await savedIds(market.lister)).toEqual([]);
});

test("a paused outfit stays saved, marked as unavailable", async () => {
  await changeRow(server, "items", await aSavedItem(), { status: "paused" });
  expect((await market.get("/me/saved-items")).results).toMatchObject([{ available: false }]);
});

test.each([
  ["it is removed", (item) => changeRow(server, "items", item, { status: "removed" })],
  [
    "a moderator hides it",
    (item) => changeRow(server, "items", item, { status: "paused", hiddenAt: server.clock.now() }),
  ],
  ["its lister blocks the student", () => aUserBlock(server, market.lister, market.borrower)],
])("a saved outfit disappears when %s", async (_, hide) => {
  await hide(await aSavedItem());
  expect((await market.get("/me/saved-items")).results).toEqual([]);
});

test("a draft can't be saved", async () => {
  expect((await save(await market.list({ status: "draft" }))).status).toBe(404);
});

test("one outfit past the limit is refused, with the reason", async () => {
  const { id, ...copy } = await market.list();
  const copies = await server.db
    .insertInto("items")
    .values(Array(MAX_SAVED_ITEMS).fill(copy))
    .returning("id")
    .execute();
  const saves = copies.map((item) => ({
    userId: market.borrower.id,
    itemId: item.id,
    createdAt: server.clock.now(),
  }));
  await server.db.insertInto("savedItems").values(saves).execute();
  const { body } = await save({ id }).expect(409);
  expect(body.error.message).toMatch(/Remove one first/);
});
