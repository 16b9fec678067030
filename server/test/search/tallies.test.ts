import { aUserBlock } from "../builders/blocks";
import { aLister, anItem } from "../builders/items";
import { allRows, changeRow } from "../support/rows";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";
import { aMarket, blockDates } from "./market";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

const NOTHING = { total: 0, eventType: [], size: [], colour: [], label: [] };
const wholeMarket = () => market.get("/items/facets");

test("the whole market's counts follow an edit at once", async () => {
  const item = await market.list({ size: "8", label: "Aje" });
  await changeRow(server, "items", item, { size: "12", label: "Zara", labelKey: "zara" });
  expect(await wholeMarket()).toMatchObject({
    total: 1,
    size: [{ value: "12", count: 1 }],
    label: [{ value: "zara", count: 1 }],
  });
});

test("a paused item leaves the whole market's counts", async () => {
  await changeRow(server, "items", await market.list({ label: "Aje" }), { status: "paused" });
  expect(await wholeMarket()).toEqual(NOTHING);
});

test("a blocked lister's items leave the whole market's counts", async () => {
  await market.list({ label: "Aje" });
  await aUserBlock(server, market.borrower, market.lister);
  expect(await wholeMarket()).toEqual(NOTHING);
});

test("an item that is both hidden and booked is taken off the counts once", async () => {
  await market.list();
  const blocked = await aLister(server);
  await blockDates(server, await anItem(server, blocked), "2035-06-10", "2035-06-12");
  await aUserBlock(server, market.borrower, blocked);
  expect((await market.get("/items/facets", { from: "2035-06-11" })).total).toBe(1);
});

test("a listing doesn't wait for an unfinished one in the same tallies", async () => {
  await market.list();
  const neighbour = await aLister(server, { campusId: market.campus.id });
  await server.db.transaction().execute(async (db) => {
    await anItem({ ...server, db }, neighbour);
    await market.list();
  });
  expect((await wholeMarket()).total).toBe(3);
});

test("folding leaves no rows for items that have gone", async () => {
  const item = await market.list();
  await runScheduledTask(server, "fold_search_tallies");
  await changeRow(server, "items", item, { status: "paused" });
  await runScheduledTask(server, "fold_search_tallies");
  expect(await allRows(server, "searchTallies")).toEqual([]);
});

test("folding the tallies changes no count", async () => {
  await market.list({ size: "8", label: "Aje" });
  await changeRow(server, "items", await market.list({ size: "8", label: "Aje" }), { size: "10" });
  const before = await wholeMarket();
  await runScheduledTask(server, "fold_search_tallies");
  expect(await wholeMarket()).toEqual({ ...before, total: 2 });
});
