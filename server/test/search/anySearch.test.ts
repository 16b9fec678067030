import { labelKey } from "@outlend/shared/rules/spelling";
import fc from "fast-check";
import { sql } from "kysely";
import { SHORTEST_WALK } from "../../src/models/search/searchItems";
import { aUserBlock } from "../builders/blocks";
import { aCampus } from "../builders/campuses";
import { aLister, anItem } from "../builders/items";
import { changeRow } from "../support/rows";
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

const countsByValue = (options) =>
  Object.fromEntries(options.map(({ value, count }) => [value, count]));

test("any mix of filters, sort and paging gives what a plain filter does, counts included", async () => {
  const market = await aMarket(server);
  // More than one walk covers, so that both ways of filling a page are used.
  const stores = [];
  for (const km of [0, 3.5, 12.5]) stores.push(await aFullStore(km, SHORTEST_WALK));
  await aUserBlock(server, (await aFullStore(1.5, 100)).lister, market.borrower);
  await changeRow(server, "users", (await aFullStore(2.5, 100)).lister, { suspended: true });
  await sql`analyze`.execute(server.db);
  const shown = stores.flatMap((store) => store.items).filter((item) => item.status === "live");

  const agrees = fc.asyncProperty(
    anyQuery(stores.map(({ lister }) => lister.campusId)),
    async (query) => {
      const origin = query.lat ? query : ORIGIN;
      const expected = plainResults(shown, query, origin).map((item) => item.id);
      expect((await market.allPages(query)).map((item) => item.id)).toEqual(expected);

      // With the options alone, the counts come from the tallies.
      const { eventType, size, colour, label } = query;
      for (const filters of [query, { eventType, size, colour, label, sort: query.sort }]) {
        const facets = await market.get("/items/facets", filters);
        expect(facets.total).toBe(plainResults(shown, filters, origin).length);
        for (const [facet, counts] of Object.entries(plainCounts(shown, filters, origin))) {
          expect(countsByValue(facets[facet])).toEqual(counts);
        }
      }
    },
  );
  await fc.assert(agrees, { seed: SEED, numRuns: 80 });
}, 180_000);
