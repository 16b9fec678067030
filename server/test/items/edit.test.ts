import { DAY_MS } from "@outlend/shared/rules/dates";
import { aLister, anItem } from "../builders/items";
import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

async function aListing(columns) {
  const lister = await aLister(server);
  const item = await anItem(server, lister, columns);
  const path = `/items/${item.id}`;
  return { lister, item, path, edit: (changes) => server.as(lister).patch(path).send(changes) };
}

const asBorrower = async (path) => server.as(await aStudent(server)).get(path);
const browse = async () =>
  (await asBorrower("/items?sort=newest")).body.results.map(({ id }) => id);

test("an edit changes only the fields that it names", async () => {
  const { edit } = await aListing({ description: "Worn once." });

  const { body } = await edit({ pricePerDayMinor: 900 });

  expect(body).toMatchObject({
    pricePerDayMinor: 900,
    description: "Worn once.",
    eventTypes: ["formal"],
    status: "live",
  });
});

test("a live item can't lose its last photo", async () => {
  const { edit } = await aListing();

  expect((await edit({ photoIds: [] })).body.error.fields.photoIds).toMatch(/at least one/);
});

test("a published item can't become a draft", async () => {
  const { edit } = await aListing();

  expect((await edit({ status: "draft" })).body.error.message).toMatch(/Pause it instead/);
});

test("an item can go back from the lister's area to the campus", async () => {
  const { edit, path } = await aListing({ ownArea: true, lat: -33.8, lng: 151.1 });

  await edit({ lat: null, lng: null });

  expect((await asBorrower(`${path}?lat=-33.917&lng=151.231`)).body.distanceKm).toBe(0);
});

test("a paused item leaves search, and its link says that it is paused", async () => {
  const { edit, path } = await aListing();

  await edit({ status: "paused" });

  expect(await browse()).toEqual([]);
  expect((await asBorrower(path)).body.status).toBe("paused");
});

test("making an item live again doesn't make it the newest", async () => {
  const older = await aListing({ status: "paused" });
  server.clock.advance(DAY_MS);
  const newer = await aListing();
  server.clock.advance(DAY_MS);

  await older.edit({ status: "live" });

  expect(await browse()).toEqual([newer.item.id, older.item.id]);
});

test("a removed item is gone for good", async () => {
  const { lister, edit, path } = await aListing();

  await server.as(lister).delete(path).expect(204);

  expect((await asBorrower(path)).status).toBe(404);
  expect((await edit({ status: "live" })).status).toBe(404);
});

test("a borrower can't open a draft", async () => {
  const { path } = await aListing({ status: "draft" });

  expect((await asBorrower(path)).status).toBe(404);
});

test.each([
  ["patch", "/items"],
  ["delete", "/items"],
  ["get", "/me/items"],
])("another lister's item isn't found by %s %s/:id", async (method, path) => {
  const { item } = await aListing();
  const stranger = server.as(await aLister(server));

  expect((await stranger[method](`${path}/${item.id}`)).status).toBe(404);
});
