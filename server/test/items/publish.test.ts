import { randomUUID } from "node:crypto";
import { addFriend } from "../../src/models/stores/addFriend";
import { aLister } from "../builders/items";
import { aPhoto } from "../builders/photos";
import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";
import { postItem } from "./postItem";

const server = serverForEachTest();

const storedPoints = () => server.db.selectFrom("items").select(["lat", "lng"]).execute();

test("a published item comes back in the market's currency, without coordinates", async () => {
  const lister = await aLister(server);

  const { status, body } = await postItem(server, lister);

  expect(status).toBe(201);
  expect(body).toMatchObject({ storeId: lister.store.id, status: "live", currency: "AUD" });
  expect(body).not.toHaveProperty("lat");
});

test("a published item is found by any spelling of its label", async () => {
  const { body: item } = await postItem(server, await aLister(server), { label: "Alémais" });

  const { body } = await server.as(await aStudent(server)).get("/items?label=ALEMAIS");

  expect(body.results.map(({ id }) => id)).toEqual([item.id]);
});

test("an item sits at its store's campus by default", async () => {
  await postItem(server, await aLister(server));

  expect(await storedPoints()).toEqual([{ lat: -33.917, lng: 151.231 }]);
});

test("the lister's own area is snapped before it is stored", async () => {
  await postItem(server, await aLister(server), { lat: -33.88412, lng: 151.20678 });

  expect(await storedPoints()).toEqual([{ lat: -33.88, lng: 151.21 }]);
});

test.each([
  ["no photo", { photoIds: [] }],
  ["nine photos", { photoIds: Array.from({ length: 9 }, () => randomUUID()) }],
  ["a price of zero", { pricePerDayMinor: 0 }],
  ["a price in fractions of a cent", { pricePerDayMinor: 7.5 }],
  ["a deposit below zero", { depositMinor: -1 }],
  ["no cleaning confirmation", { confirmed: false }],
  ["a blank title", { title: "  " }],
  ["a 61-character title", { title: "a".repeat(61) }],
  ["a size that isn't listed", { size: "11" }],
  ["another currency", { currency: "USD" }],
  ["half a point", { lat: -33.9 }],
  ["a phone number in the title", { title: "Dress 0412 345 678" }],
  ["a link in the description", { description: "More at miasrail.com" }],
  ["an email in the care note", { careNote: "Ask mia@example.com" }],
  ["a phone number for a label", { label: "0412 345 678" }],
])("an item with %s is refused, and nothing is stored", async (_case, fields) => {
  const { status, body } = await postItem(server, await aLister(server), fields);

  expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(fields)]);
  expect(await storedPoints()).toEqual([]);
});

test("another user's photo is refused, and stays private", async () => {
  const photo = await aPhoto(server, await aStudent(server));

  const { body } = await postItem(server, await aLister(server), { photoIds: [photo.id] });

  expect(body.error.fields.photoIds).toMatch(/you uploaded/);
  await server.visitor.get(`/photos/${photo.id}/full.jpg`).expect(404);
});

test("another store's friend is refused", async () => {
  const other = await aLister(server);
  const friend = await addFriend(server, other.id, { label: "Jess", payoutSharePct: 70 });

  const { body } = await postItem(server, await aLister(server), { friendOwnerId: friend.id });

  expect(body.error.fields.friendOwnerId).toMatch(/your own/);
});

test("an unverified student can't list", async () => {
  const { body } = await postItem(server, await aLister(server, { verification: "pending" }));

  expect(body.error.code).toBe("unverified");
});

test("listing without a store says to set one up", async () => {
  const { body } = await postItem(server, await aStudent(server));

  expect(body.error.message).toBe("Set up your store first.");
});

test("a draft can be saved with only a title", async () => {
  const { body } = await server
    .as(await aLister(server))
    .post("/items")
    .send({ title: "Linen suit" });

  expect(body).toMatchObject({ title: "Linen suit", status: "draft", photos: [] });
});

test("a draft that fails to publish stays a draft", async () => {
  const lister = await aLister(server);
  const { body: draft } = await postItem(server, lister, { status: "draft", confirmed: false });

  await server.as(lister).patch(`/items/${draft.id}`).send({ status: "live" }).expect(400);

  expect((await server.as(lister).get(`/me/items/${draft.id}`)).body.status).toBe("draft");
});

test("a phone's draft that is sent twice at once is listed once", async () => {
  const lister = await aLister(server);
  const fields = { clientId: randomUUID() };

  const answers = await Promise.all([
    postItem(server, lister, fields),
    postItem(server, lister, fields),
  ]);

  expect(answers.map(({ status }) => status)).toEqual([201, 201]);
  expect(await storedPoints()).toHaveLength(1);
});
