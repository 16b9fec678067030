import { MAX_SAVED_SEARCHES } from "@outlend/shared/contracts/saved";
import { randomUUID } from "node:crypto";
import { eraseSavedOf } from "../../src/models/saved/eraseSavedOf";
import { moveSavedSearches } from "../../src/models/saved/moveSavedSearches";
import { aCampus } from "../builders/campuses";
import { aMarket } from "../search/market";
import { allRows } from "../support/rows";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

const save = (filters = {}, rest = {}) =>
  server
    .as(market.borrower)
    .post("/me/saved-searches")
    .send({ name: "Formal", filters, ...rest });
const saved = async () => (await market.get("/me/saved-searches")).results;

test("a saved search comes back ready to run, with its campuses", async () => {
  const { id, name } = market.campus;
  const filters = {
    q: "silk",
    size: ["10"],
    label: ["Alémais"],
    campusId: [id],
    maxPriceMinor: 2000,
  };
  await save(filters, { sort: "price", originCampusId: id }).expect(201);
  expect(await saved()).toMatchObject([
    {
      name: "Formal",
      filters,
      sort: "price",
      alerts: true,
      originCampus: { name },
      campuses: [{ name }],
    },
  ]);
});

test("coordinates sent with a search are not stored", async () => {
  const point = { lat: -33.87654, lng: 151.12345 };
  await save({ radiusKm: 5, ...point }, point).expect(201);
  const rows = await allRows(server, "savedSearches");
  expect(JSON.stringify(rows)).not.toMatch(/33\.87|151\.12/);
});

test("saving the same filters again, even at the same moment, keeps one search", async () => {
  await Promise.all([
    save({ size: ["8", "10"] }).expect(201),
    save({ size: ["10", "8"] }).expect(201),
  ]);
  expect(await saved()).toHaveLength(1);
});

test("one search past the limit is refused, with the reason", async () => {
  for (let n = 0; n < MAX_SAVED_SEARCHES; n++) await save({ maxPriceMinor: n }).expect(201);
  const { body } = await save({ q: "one more" }).expect(409);
  expect(body.error.message).toMatch(/Remove one first/);
});

test("a campus that doesn't exist is refused", async () => {
  const { body } = await save({}, { originCampusId: randomUUID() }).expect(400);
  expect(body.error.fields).toHaveProperty("originCampusId");
});

test("a saved search can be removed", async () => {
  const { body } = await save();
  await server.as(market.borrower).delete(`/me/saved-searches/${body.id}`).expect(204);
  expect(await saved()).toEqual([]);
});

test("another student can neither change nor remove it", async () => {
  const path = `/me/saved-searches/${(await save()).body.id}`;
  await server.as(market.lister).patch(path).send({ alerts: false }).expect(404);
  await server.as(market.lister).delete(path).expect(404);
  expect(await saved()).toMatchObject([{ alerts: true }]);
});

test("a search follows a campus that is merged into another", async () => {
  const { id } = await aCampus(server);
  await save({ campusId: [id] }, { originCampusId: id });
  await moveSavedSearches(server, id, market.campus.id);
  expect(await saved()).toMatchObject([
    { filters: { campusId: [market.campus.id] }, originCampus: { id: market.campus.id } },
  ]);
});

test("erasing a student's saves leaves no search behind", async () => {
  await save().expect(201);
  await eraseSavedOf(server, market.borrower.id);
  expect(await saved()).toEqual([]);
});
