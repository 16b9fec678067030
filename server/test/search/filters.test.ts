import { aUserBlock } from "../builders/blocks";
import { aLister, anItem } from "../builders/items";
import { changeRow } from "../support/rows";
import { serverForEachTest } from "../support/testServer";
import { aMarket, blockDates } from "./market";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

test("different filters must all hold", async () => {
  for (const size of ["8", "10"]) {
    for (const colour of ["red", "blue"]) {
      await market.list({ title: `${colour} ${size}`, size, colour });
    }
  }
  expect(await market.titles({ size: "10", colour: "red" })).toEqual(["red 10"]);
});

test("several values of one filter mean any of them", async () => {
  for (const event of ["formal", "party", "races"]) {
    await market.list({ title: event, eventTypes: [event] });
  }
  expect((await market.titles({ eventType: ["party", "races"] })).sort()).toEqual([
    "party",
    "races",
  ]);
});

test("a campus filter keeps only that campus's items", async () => {
  await market.list({ title: "Here" });
  await market.list({ title: "Here" });
  await anItem(server, await aLister(server), { title: "Elsewhere" });
  expect(await market.titles({ campusId: market.campus.id })).toEqual(["Here", "Here"]);
});

test("text, size, colour and campus together leave out a decoy that fails each", async () => {
  await market.list({ title: "Silk match" });
  await market.list({ title: "Wool" });
  await market.list({ title: "Silk", size: "8" });
  await market.list({ title: "Silk", colour: "blue" });
  await anItem(server, await aLister(server), { title: "Silk" });
  const query = { q: "silk", size: "10", colour: "red", campusId: market.campus.id };
  expect(await market.titles(query)).toEqual(["Silk match"]);
});

test("a label filter takes any spelling", async () => {
  await market.list({ title: "Match", label: "Alémais" });
  await market.list({ label: "Aje" });
  expect(await market.titles({ label: " ALEMAIS. " })).toEqual(["Match"]);
});

test("the top price itself is allowed", async () => {
  await market.list({ title: "At it", pricePerDayMinor: 1000 });
  await market.list({ title: "Over it", pricePerDayMinor: 1001 });
  expect(await market.titles({ maxPriceMinor: 1000 })).toEqual(["At it"]);
});

test.each([
  [{ from: "2035-06-08", to: "2035-06-09" }, 1],
  [{ from: "2035-06-08", to: "2035-06-10" }, 0],
  [{ from: "2035-06-09", to: "2035-06-13" }, 0],
  [{ from: "2035-06-12" }, 0],
  [{ to: "2035-06-13" }, 1],
])("an item taken 10–12 June, searched for with %j, shows %i times", async (dates, count) => {
  await blockDates(server, await market.list(), "2035-06-10", "2035-06-12");
  expect(await market.titles(dates)).toHaveLength(count);
});

test("only live items are listed", async () => {
  for (const status of ["draft", "live", "paused", "removed"]) {
    await market.list({ title: status, status });
  }
  expect(await market.titles()).toEqual(["live"]);
});

test("an edit is searchable at once", async () => {
  await changeRow(server, "items", await market.list(), { title: "Tulle gown", size: "14" });
  expect(await market.titles({ q: "tulle", size: "14" })).toEqual(["Tulle gown"]);
});

test("a paused item leaves the results at once", async () => {
  await changeRow(server, "items", await market.list(), { status: "paused" });
  expect(await market.titles()).toEqual([]);
});

test("items follow their store to another campus", async () => {
  await market.list();
  const { campusId } = await aLister(server);
  await changeRow(server, "stores", market.lister.store, { campusId });
  expect(await market.titles({ campusId })).toHaveLength(1);
});

test.each([
  ["is suspended", () => changeRow(server, "users", market.lister, { suspended: true })],
  ["has blocked the searcher", () => aUserBlock(server, market.lister, market.borrower)],
  ["is blocked by the searcher", () => aUserBlock(server, market.borrower, market.lister)],
])("a lister who %s is neither listed nor counted", async (_, hide) => {
  await market.list();
  await hide();
  expect(await market.titles()).toEqual([]);
  expect((await market.get("/items/facets")).total).toBe(0);
});

test.each([
  ["size.0", { size: "huge" }],
  ["radiusKm", { radiusKm: 51 }],
  ["to", { from: "2035-06-12", to: "2035-06-10" }],
  ["lng", { lat: -33.9 }],
  ["cursor", { cursor: "bm9uc2Vuc2U" }],
])("a bad %s is refused by name", async (field, query) => {
  const { body } = await server.as(market.borrower).get("/items").query(query).expect(400);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test("a page takes three statements at most, sign-in included", async () => {
  await market.list();
  const query = { q: "velvet", size: "10", radiusKm: 5, from: "2035-06-10" };
  expect(await server.statementsDuring(() => market.titles(query))).toHaveLength(3);
});
