import { aCampus } from "../builders/campuses";
import { aLister, anItem } from "../builders/items";
import { aStudent } from "../builders/students";

export const ORIGIN = { lat: -33.917, lng: 151.231 };

export const kmNorth = (km) => ({ lat: ORIGIN.lat + km / 111.195, lng: ORIGIN.lng });

/** A lister and a borrower at one campus, and short ways to list and to search. */
export async function aMarket(server) {
  const campus = await aCampus(server, ORIGIN);
  const lister = await aLister(server, { campusId: campus.id });
  const borrower = await aStudent(server, { campusId: campus.id });
  const get = async (path, query = {}, student = borrower) =>
    (await server.as(student).get(path).query(query).expect(200)).body;

  return {
    campus,
    lister,
    borrower,
    get,
    list: (overrides = {}) => anItem(server, lister, overrides),
    listAway: (km, overrides = {}) =>
      anItem(server, lister, { ownArea: true, ...kmNorth(km), ...overrides }),
    titles: async (query = {}, student = borrower) =>
      (await get("/items", query, student)).results.map((item) => item.title),
    /** Every result from the query's cursor on. */
    async allPages(query) {
      const results = [];
      let { cursor } = query;
      do {
        const page = await get("/items", { ...query, cursor });
        results.push(...page.results);
        cursor = page.nextCursor;
      } while (cursor);
      return results;
    },
  };
}

export function blockDates({ db }, item, startDate, endDate) {
  return db
    .insertInto("blocks")
    .values({ itemId: item.id, startDate, endDate, reason: "owner" })
    .execute();
}
