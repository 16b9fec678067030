import { aStudent } from "../builders/students";
import { changeRow } from "../support/rows";
import { serverForEachTest } from "../support/testServer";
import { aMarket, kmNorth, ORIGIN } from "./market";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

const distances = async (query = {}, student = undefined) =>
  (await market.get("/items", query, student)).results.map((item) => item.distanceKm);

test("an item exactly at the origin is within a radius of 1 km", async () => {
  await market.list();
  expect(await distances({ ...ORIGIN, radiusKm: 1 })).toEqual([0]);
});

test("a radius keeps what is just inside it and not what is just outside", async () => {
  await market.listAway(4.99, { title: "Inside" });
  await market.listAway(5.01, { title: "Outside" });
  expect(await market.titles({ radiusKm: 5 })).toEqual(["Inside"]);
});

test("without a point, the nearest to the student's campus come first, rounded to 0.5 km", async () => {
  for (const km of [3.3, 900, 1.1]) await market.listAway(km);
  expect(await distances()).toEqual([1, 3.5, 900]);
});

test.each([{}, { q: "velvet" }])("a point given with %j counts over the campus", async (query) => {
  await market.list();
  expect(await distances({ ...query, ...kmNorth(7) })).toEqual([7]);
});

test("with nowhere to measure from there is no distance or radius, and the newest is first", async () => {
  await market.list({ title: "Older" });
  server.clock.advance(1);
  await market.listAway(40, { title: "Newer" });
  const query = { sort: "nearest", radiusKm: 1 };
  expect((await market.get("/items", query, await aStudent(server))).results).toMatchObject([
    { title: "Newer", distanceKm: null },
    { title: "Older", distanceKm: null },
  ]);
});

test("items move when a moderator corrects their campus's point", async () => {
  await market.list();
  await changeRow(server, "campuses", market.campus, kmNorth(20));
  expect(await distances({ ...kmNorth(20), radiusKm: 1 })).toEqual([0]);
});

test("a radius reaches across the date line", async () => {
  await market.list({ ownArea: true, lat: -16.8, lng: -179.99 });
  expect(await distances({ lat: -16.8, lng: 179.99, radiusKm: 5 })).toEqual([2]);
});

test("neither a result nor its cursor gives away a point or an exact distance", async () => {
  await market.list({ ownArea: true, lat: -33.89, lng: 151.27 });
  await market.listAway(30);
  const { results, nextCursor } = await market.get("/items", { limit: 1 });
  const seen = JSON.stringify(results) + Buffer.from(nextCursor, "base64url");
  expect(seen.match(/\d+\.\d+/g)).toEqual(["4.5"]);
});

test("the searcher's point is not logged", async () => {
  await market.titles({ lat: -33.87654, lng: 151.12345, radiusKm: 5 });
  expect(JSON.stringify(server.logs)).not.toMatch(/33\.87654|151\.12345/);
});

test.each([
  { lat: 90, lng: 180 },
  { lat: -90, lng: 0 },
  { lat: 89.9, lng: 3e-322 },
])("a search from %j answers like any other", async (point) => {
  await market.list();
  expect(await market.titles({ ...point, radiusKm: 50 })).toEqual([]);
});
