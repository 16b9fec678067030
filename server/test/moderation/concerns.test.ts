import { eraseListingsOf } from "../../src/models/items/eraseListingsOf";
import { postReview } from "../../src/models/reviews/postReview";
import { aBooking } from "../builders/bookings";
import { aFlaggedMessage, aReportOfItem } from "../builders/cases";
import { aLister, anItem } from "../builders/items";
import { aPhoto } from "../builders/photos";
import { aReport } from "../builders/reports";
import { aStudent } from "../builders/students";
import { asNewModerator, noticesFor } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const SIXTEEN = { dob: "2019-01-01" };

let staff;
beforeEach(async () => {
  staff = await asNewModerator(server);
});

const resolve = (kind, { id }, fields = {}) =>
  staff.post(`/concerns/${kind}/${id}/resolve`).send({ note: "A private note.", ...fields });
const read = async (kind, { id }) => (await staff.get(`/concerns/${kind}/${id}`)).body;

async function idsOnePageAtATime(link, cursor) {
  const { results, nextCursor } = (await staff.get(link).query({ limit: 1, cursor })).body;
  const rest = nextCursor ? await idsOnePageAtATime(link, nextCursor) : [];
  return [...results.map(({ id }) => id), ...rest];
}

function aLaterReport(overrides) {
  server.clock.advance(1000);
  return aReport(server, overrides);
}

test("reports by or about an under-18 come first, and then the oldest", async () => {
  const { id: youngId } = await aStudent(server, SIXTEEN);
  const oldest = await aLaterReport();
  const byYoung = await aLaterReport({ reporterId: youngId });
  const newer = await aLaterReport();
  const aboutYoung = await aLaterReport({ targetUserId: youngId });

  expect(await idsOnePageAtATime("/concerns/report")).toEqual(
    [byYoung, aboutYoung, oldest, newer].map(({ id }) => id),
  );
});

test("a flagged message sent to an under-18 comes first", async () => {
  const betweenAdults = await aFlaggedMessage(server);
  server.clock.advance(1000);
  const toYoung = await aFlaggedMessage(server, { lister: await aLister(server, SIXTEEN) });

  expect(await idsOnePageAtATime("/concerns/flag")).toEqual([toYoung.id, betweenAdults.id]);
});

test("resolved reports leave the queue, and list with the latest decision first", async () => {
  const [first, second] = [await aLaterReport(), await aLaterReport()];
  await resolve("report", second);
  server.clock.advance(1000);
  await resolve("report", first);

  expect(await idsOnePageAtATime("/concerns/report")).toEqual([]);
  expect(await idsOnePageAtATime("/concerns/report?status=resolved")).toEqual([
    first.id,
    second.id,
  ]);
});

test("a report about a booking waits with the disputes instead", async () => {
  await aBooking(server, { state: "disputed" });

  expect(await idsOnePageAtATime("/concerns/report")).toEqual([]);
});

test("the reporter is told, without the moderator's note", async () => {
  const reporter = await aStudent(server);

  await resolve("report", await aReport(server, { reporterId: reporter.id }));

  expect(await noticesFor(server, reporter)).toEqual([
    { title: "We've reviewed your report", body: expect.not.stringContaining("private note") },
  ]);
});

test("a hidden item is gone for students and kept for moderators", async () => {
  const item = await anItem(server, await aLister(server), { title: "Fake gown" });
  const report = await aReportOfItem(server, item);

  await resolve("report", report, { hide: true }).expect(204);

  const { evidence } = await read("report", report);
  await server
    .as(await aStudent(server))
    .get(`/items/${item.id}`)
    .expect(404);
  expect(evidence).toMatchObject({ heading: expect.stringContaining("Fake gown"), hidden: true });
});

test("editing a reported item doesn't change the evidence", async () => {
  const lister = await aLister(server);
  const item = await anItem(server, lister, { description: "Rude words" });
  const report = await aReportOfItem(server, item);

  const changes = { description: "Kind words", photoIds: [(await aPhoto(server, lister)).id] };
  await server.as(lister).patch(`/items/${item.id}`).send(changes).expect(200);

  const { text, photos } = (await read("report", report)).evidence;
  expect([text, photos[0].id]).toEqual(["Rude words", item.photoIds[0]]);
  await server.visitor.get(photos[0].url).expect(200);
});

test("a cleared report doesn't stop the item's photos from being erased", async () => {
  const lister = await aLister(server);
  await resolve("report", await aReportOfItem(server, await anItem(server, lister)));

  await eraseListingsOf(server, lister.id);

  expect(await server.db.selectFrom("photos").select("id").execute()).toEqual([]);
});

test("a hidden message is gone for its recipient and kept for moderators", async () => {
  const message = await aFlaggedMessage(server);
  const { id, lister } = message.conversation;

  await resolve("flag", message, { hide: true }).expect(204);

  const thread = await server.as(lister).get(`/conversations/${id}/messages`);
  expect(thread.body.results).toMatchObject([{ body: "", hidden: true }]);
  expect((await read("flag", message)).evidence).toMatchObject({
    text: message.body,
    hidden: true,
  });
});

test("a hidden review leaves the rating and is kept for moderators", async () => {
  const { id, borrower, lister } = await aBooking(server, { state: "returned" });
  await postReview(server, lister.id, id, { stars: 5, text: "" });
  const review = await postReview(server, borrower.id, id, { stars: 1, text: "Rude words" });
  const report = await aReport(server, { reviewId: review.id });

  await resolve("report", report, { hide: true }).expect(204);

  expect((await server.as(lister).get("/me")).body.ratingCount).toBe(0);
  expect((await read("report", report)).evidence).toMatchObject({
    text: "Rude words",
    hidden: true,
  });
});

test("a refused resolution leaves the report open", async () => {
  const aboutAUser = await aReport(server);

  await resolve("report", aboutAUser, { hide: true }).expect(400);

  expect((await read("report", aboutAUser)).open).toBe(true);
});
