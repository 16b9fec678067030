import { labelKey } from "@outlend/shared/rules/spelling";
import fc from "fast-check";
import { sql } from "kysely";
import { SHORTEST_WALK } from "../../src/models/search/sortOrders";
import { aUserBlock } from "../builders/blocks";
import { aCampus } from "../builders/campuses";
import { aLister, anItem } from "../builders/items";
import { changeRow } from "../support/rows";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";
import { anyListing, anyQuery } from "./arbitraries";
import { aMarket, kmNorth, ORIGIN } from "./market";
import { plainCounts, plainResults } from "./plainSearch";

const server = serverForEachTest({ REQUESTS_PER_MINUTE_BY_ACCOUNT: "30000" });
const SEED = 2035;

/** A store at a campus of its own, full of generated listings. */
async function aFullStore(km, size) {
  const campus = await aCampus(server, kmNorth(km));
  const lister = await aLister(server, { campusId: campus.id });
  const template = await anItem(server, lister, { status: "draft" });
  const items = fc
    .sample(anyListing, { seed: SEED + km * 10, numRuns: size, unbiased: true })
    .map(({ area, ...listing }) => ({
      ...template,
      ...listing,
      ...area,
      ownArea: area !== null,
      labelKey: labelKey(listing.label),
    }));
  const blocks = items.flatMap(({ id, block }) =>
    block ? { ...block, itemId: id, reason: "owner" } : [],
  );

  await server.db
    .insertInto("items")
    .values(items.map(({ block, ...item }) => item))
    .execute();
  await server.db.insertInto("blocks").values(blocks).execute();
  return { lister, items };
}

/** Three stores on show, a blocked one and a suspended one. */
async function aBusyMarket(storeSize) {
  const market = await aMarket(server);
  const stores = [];
  for (const km of [0, 3.5, 12.5]) stores.push(await aFullStore(km, storeSize));
  await aUserBlock(server, (await aFullStore(1.5, 100)).lister, market.borrower);
  await changeRow(server, "users", (await aFullStore(2.5, 100)).lister, { suspended: true });
  await sql`analyze`.execute(server.db);
  return {
    ...market,
    items: stores.flatMap((store) => store.items),
    campusIds: stores.map((store) => store.lister.campusId),
  };
}

/** Gives each item the size, price and status of the next. */
async function edit(items) {
  for (const [at, item] of items.slice(0, -1).entries()) {
    const { size, pricePerDayMinor, status } = items[at + 1];
    Object.assign(item, { size, pricePerDayMinor, status });
    await changeRow(server, "items", item, { size, pricePerDayMinor, status });
  }
}

const forAny = (queries, check) =>
  fc.assert(fc.asyncProperty(queries, check), { seed: SEED, numRuns: 80 });

const originOf = (query) => (query.lat ? query : ORIGIN);
const idsOf = (items) => items.map((item) => item.id);

async function expectPlainCounts(market, query) {
  const { total, ...facets } = await market.get("/items/facets", query);
  const expected = plainCounts(market.items, query, originOf(query));
  expect(total).toBe(plainResults(market.items, query, originOf(query)).length);
  for (const [facet, options] of Object.entries(facets)) {
    const counts = Object.fromEntries(options.map(({ value, count }) => [value, count]));
    expect(counts).toEqual(expected[facet]);
  }
}

test("any mix of filters, sort and paging gives what a plain filter does", async () => {
  const market = await aBusyMarket(SHORTEST_WALK);
  // More than one walk covers, so that both ways of filling a page are used.
  expect(market.items.length).toBeGreaterThan(SHORTEST_WALK);

  await forAny(anyQuery(market.campusIds), async (query) => {
    const expected = plainResults(market.items, query, originOf(query));
    expect(idsOf(await market.allPages(query))).toEqual(idsOf(expected));
  });
}, 180_000);

test("any mix of filters is counted as a plain filter counts it", async () => {
  const market = await aBusyMarket(300);
  await forAny(anyQuery(market.campusIds), (query) => expectPlainCounts(market, query));
}, 180_000);

test("the whole market's counts stay exact through edits before and after a fold", async () => {
  const market = await aBusyMarket(300);
  await edit(market.items.slice(0, 60));
  await runScheduledTask(server, "fold_search_tallies");
  await edit(market.items.slice(30, 90));
  await runScheduledTask(server, "fold_search_tallies");
  await edit(market.items.slice(60, 120));

  const anyWholeMarketQuery = anyQuery(market.campusIds).map(
    ({ q, radiusKm, campusId, ...query }) => query,
  );
  await forAny(anyWholeMarketQuery, (query) => expectPlainCounts(market, query));
}, 180_000);
