import { DAY_MS } from "@outlend/shared/rules/dates";
import { hideItem } from "../../src/models/items/hideItem";
import { removeItem } from "../../src/models/items/removeItem";
import { updateItem } from "../../src/models/items/updateItem";
import { eraseUnusedUploads } from "../../src/models/photos/eraseUnusedUploads";
import { aBooking } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { aMessage, anAnsweredConversation } from "../builders/messages";
import { aPhoto } from "../builders/photos";
import { aReport } from "../builders/reports";
import { aStudent } from "../builders/students";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

async function storedIds() {
  const photos = await server.db.selectFrom("photos").select("id").execute();
  return photos.map(({ id }) => id);
}

async function keptAfter(days) {
  server.clock.advance(days * DAY_MS);
  await eraseUnusedUploads(server);
  return storedIds();
}

test("the nightly job erases an upload that nothing has used for 30 days", async () => {
  await aPhoto(server, await aStudent(server));
  server.clock.advance(30 * DAY_MS);

  await runScheduledTask(server, "erase_unused_uploads");

  expect(await storedIds()).toEqual([]);
});

test("an unused upload is still there after 29 days", async () => {
  const photo = await aPhoto(server, await aStudent(server));

  expect(await keptAfter(29)).toEqual([photo.id]);
});

test.each(["draft", "live", "paused"])("a %s item keeps its photos", async (status) => {
  const item = await anItem(server, await aLister(server), { status });

  expect(await keptAfter(31)).toEqual(item.photoIds);
});

test("a removed item's 30 days start when it is removed", async () => {
  const item = await anItem(server, await aLister(server));
  server.clock.advance(20 * DAY_MS);

  await removeItem(server, item.listerId, item.id);

  expect(await keptAfter(29)).toEqual(item.photoIds);
  expect(await keptAfter(1)).toEqual([]);
});

test("a booking keeps its photos when the listing changes", async () => {
  const { id, lister, item } = await aBooking(server, { state: "accepted" });
  await updateItem(server, lister.id, item.id, { photoIds: [(await aPhoto(server, lister)).id] });

  expect(await keptAfter(31)).toContain(item.photoIds[0]);
  const { body } = await server.as(lister).get(`/bookings/${id}`);
  await server.visitor.get(body.coverUrl).expect(200);
});

test("a chat keeps its photos", async () => {
  const conversation = await anAnsweredConversation(server);
  const photo = await aPhoto(server, conversation.borrower);
  await aMessage(server, conversation, conversation.borrower, { photoUrl: photo.url });

  expect(await keptAfter(31)).toContain(photo.id);
});

test("a report keeps its photos", async () => {
  const reporter = await aStudent(server);
  const photo = await aPhoto(server, reporter);
  await aReport(server, { reporterId: reporter.id, photoIds: [photo.id] });

  expect(await keptAfter(31)).toEqual([photo.id]);
});

test("a hidden item keeps its photos as evidence, even once its lister removes it", async () => {
  const item = await anItem(server, await aLister(server));
  await hideItem(server, item.id);

  await removeItem(server, item.listerId, item.id);

  expect(await keptAfter(31)).toEqual(item.photoIds);
});
