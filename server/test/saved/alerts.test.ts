import { DAY_MS, HOUR_MS } from "@outlend/shared/rules/dates";
import { aUserBlock } from "../builders/blocks";
import { aCampus } from "../builders/campuses";
import { aMarket, kmNorth } from "../search/market";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

async function save(filters = {}, rest = {}, student = market.borrower) {
  const search = { name: "Red nearby", filters, ...rest };
  const { body } = await server.as(student).post("/me/saved-searches").send(search).expect(201);
  server.clock.advance(HOUR_MS);
  return body;
}

/** Runs the daily job, and gives the pushes that it sent. */
async function alerts() {
  await runScheduledTask(server, "alert_saved_searches");
  server.clock.advance(HOUR_MS);
  return server.push.sent.splice(0);
}

test("one alert counts the matches listed since the search was saved", async () => {
  await market.list();
  const { id } = await save({ colour: ["red"], radiusKm: 5 });
  await market.list();
  await market.listAway(4);
  await market.listAway(6);
  await market.list({ colour: "blue" });
  expect(await alerts()).toMatchObject([
    {
      userId: market.borrower.id,
      title: "2 new outfits for you",
      body: expect.stringContaining("Red nearby"),
      data: { link: `/saved?search=${id}` },
    },
  ]);
});

test("a match is announced only once", async () => {
  await save();
  await market.list();
  await alerts();
  server.clock.advance(DAY_MS);
  expect(await alerts()).toEqual([]);
});

test("a second match on the same day waits for the next", async () => {
  await save();
  await market.list();
  await alerts();
  await market.list();
  expect(await alerts()).toEqual([]);
  server.clock.advance(DAY_MS);
  expect(await alerts()).toMatchObject([{ title: "A new outfit for you" }]);
});

test("the radius is measured from the search's own campus", async () => {
  await save({ radiusKm: 5 }, { originCampusId: (await aCampus(server, kmNorth(100))).id });
  await market.listAway(101);
  expect(await alerts()).toHaveLength(1);
});

test("alerts can be turned off", async () => {
  const { id } = await save();
  await server
    .as(market.borrower)
    .patch(`/me/saved-searches/${id}`)
    .send({ alerts: false })
    .expect(200);
  server.clock.advance(HOUR_MS);
  await market.list();
  expect(await alerts()).toEqual([]);
});

test("listers aren't told of their own outfits", async () => {
  await save({}, {}, market.lister);
  await market.list();
  expect(await alerts()).toEqual([]);
});

test("a blocked lister's outfits are not announced", async () => {
  await save();
  await aUserBlock(server, market.borrower, market.lister);
  await market.list();
  expect(await alerts()).toEqual([]);
});

test("a search for days that have passed goes quiet", async () => {
  await save({ from: "2035-06-02", to: "2035-06-03" });
  server.clock.advance(3 * DAY_MS);
  await market.list();
  expect(await alerts()).toEqual([]);
});
