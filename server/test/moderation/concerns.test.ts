import { eraseListingsOf } from "../../src/models/items/eraseListingsOf";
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

test("a refused resolution leaves the report open", async () => {
  const aboutAUser = await aReport(server);

  await resolve("report", aboutAUser, { hide: true }).expect(400);

  expect((await read("report", aboutAUser)).open).toBe(true);
});

test("resolving the report of a flagged message resolves its flag too", async () => {
  const { id: messageId } = await aFlaggedMessage(server);

  await resolve("report", await aReport(server, { messageId }));

  expect(await idsOnePageAtATime("/concerns/flag")).toEqual([]);
});

test("a report that an under-18 files is marked as theirs", async () => {
  const item = await anItem(server, await aLister(server));

  const report = await aReportOfItem(server, item, await aStudent(server, SIXTEEN));

  expect((await read("report", report)).involvesUnder18).toBe(true);
});
