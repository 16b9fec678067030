import { aCampus } from "../builders/campuses";
import { aLister, anItem } from "../builders/items";
import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

async function saveStore(student, details = {}) {
  const campusId = (await aCampus(server)).id;
  return server
    .as(student)
    .put("/me/store")
    .send({ name: "The Spare Rail", campusId, ...details });
}

test("a student has no store until they set one up", async () => {
  const { body } = await server
    .as(await aStudent(server))
    .get("/me/store")
    .expect(200);

  expect(body).toBeNull();
});

test("a new store is empty", async () => {
  const { body } = await saveStore(await aStudent(server));

  expect(body).toMatchObject({
    name: "The Spare Rail",
    friends: [],
    itemCounts: { live: 0, draft: 0, paused: 0 },
  });
});

test("saving again edits the same store", async () => {
  const lister = await aLister(server);

  const { body } = await saveStore(lister, { name: "  Second Spin " });

  expect(body).toMatchObject({ id: lister.store.id, name: "Second Spin" });
});

test("an unverified student can't open a store", async () => {
  const { body } = await saveStore(await aStudent(server, { verification: "none" }));

  expect(body.error.code).toBe("unverified");
});

test.each([
  ["a two-letter name", { name: "Hi" }, "name"],
  ["a name of two emoji", { name: "👗👠" }, "name"],
  ["a link for a name", { name: "miasrail.com" }, "name"],
  ["a phone number in the bio", { bio: "Text 0412 345 678" }, "bio"],
  ["an unknown campus", { campusId: "7b0f5c1e-3c0e-4c58-9d53-0a1f6f6f0001" }, "campusId"],
])("%s is refused", async (_case, details, field) => {
  const { status, body } = await saveStore(await aStudent(server), details);

  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
});

test("items follow their store to a new campus", async () => {
  const lister = await aLister(server);
  const item = await anItem(server, lister);
  const parkville = await aCampus(server, { lat: -37.798, lng: 144.961 });

  await saveStore(lister, { campusId: parkville.id });

  const { body } = await server.as(lister).get(`/items/${item.id}?lat=-37.798&lng=144.961`);
  expect(body).toMatchObject({ campusId: parkville.id, distanceKm: 0 });
});

test("a lister's items are counted and listed by group", async () => {
  const lister = await aLister(server);
  for (const status of ["live", "live", "draft", "removed"]) {
    await anItem(server, lister, { status });
  }
  const paused = await anItem(server, lister, { status: "paused" });

  const store = await server.as(lister).get("/me/store");
  const list = await server.as(lister).get("/me/items?status=paused");

  expect(store.body.itemCounts).toEqual({ live: 2, draft: 1, paused: 1 });
  expect(list.body.results.map(({ id }) => id)).toEqual([paused.id]);
});
