import { aBooking } from "../builders/bookings";
import { aFlaggedMessage } from "../builders/cases";
import { aMessage, anAnsweredConversation } from "../builders/messages";
import { aReport } from "../builders/reports";
import { asNewModerator, auditEntries } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

let staff, chat;
beforeEach(async () => {
  staff = await asNewModerator(server);
  chat = await anAnsweredConversation(server);
});

const openThrough = (kind, { id }) => staff.get(`/cases/${kind}/${id}/threads/${chat.id}`);
const theirBooking = (state) =>
  aBooking(server, { state, item: chat.item, borrower: chat.borrower });
const theirReport = (about) =>
  aReport(server, { reporterId: chat.borrower.id, targetUserId: chat.lister.id, ...about });

test.each([
  ["a report of one of its messages", "report", () => theirReport({ messageId: chat.reply.id })],
  ["one participant's report of the other", "report", () => theirReport()],
  [
    "a flag in it",
    "flag",
    () => aMessage(server, chat, chat.lister, { body: "Call 0491 570 156" }),
  ],
  ["a dispute over its outfit", "dispute", () => theirBooking("disputed")],
])("a thread opens through %s, and that is logged", async (_name, kind, aCase) => {
  const theCase = await aCase();

  const { body } = await openThrough(kind, theCase);

  expect(body.results.at(-1)).toMatchObject({
    body: "Does it run true to size?",
    fromLister: false,
  });
  expect(await auditEntries(server, `view_${kind}_thread`)).toMatchObject([
    { subjectId: theCase.id, userIds: [chat.borrower.id, chat.lister.id] },
  ]);
});

test.each([
  ["a message that isn't flagged", "flag", () => chat.reply],
  ["a flag in another thread", "flag", () => aFlaggedMessage(server, { lister: chat.lister })],
  ["a stranger's report", "report", () => aReport(server, { targetUserId: chat.lister.id })],
  ["a report of the listing", "report", () => theirReport({ itemId: chat.item.id })],
  ["a booking that isn't disputed", "dispute", () => theirBooking("handed_over")],
])("a thread doesn't open through %s", async (_name, kind, aCase) => {
  await openThrough(kind, await aCase()).expect(404);
});

test("confirming the return of an undisputed booking doesn't open its thread", async () => {
  const booking = await theirBooking("handed_over");

  await staff.post(`/bookings/${booking.id}/return`).send({ reason: "They asked." }).expect(204);

  await openThrough("dispute", booking).expect(404);
});

test("a dispute's thread can still be read after the ruling", async () => {
  const booking = await theirBooking("disputed");
  const ruling = { reason: "Fair wear.", refundMinor: 0, awardMinor: 0 };

  await staff.post(`/bookings/${booking.id}/ruling`).send(ruling).expect(204);

  await openThrough("dispute", booking).expect(200);
});

test("a closed case doesn't reach what was said afterwards", async () => {
  const report = await theirReport();
  await staff.post(`/concerns/report/${report.id}/resolve`).send({ note: "Fine." });
  server.clock.advance(1000);
  await aMessage(server, chat, chat.borrower, { body: "Later news" });

  const { body } = await openThrough("report", report);

  expect(body.results.map((message) => message.body)).toEqual([
    "It does.",
    "Does it run true to size?",
  ]);
});

test("an earlier page is logged too", async () => {
  const report = await theirReport();
  const { nextCursor } = (await openThrough("report", report).query({ limit: 1 })).body;

  const { body } = await openThrough("report", report).query({ cursor: nextCursor });

  expect(body.results).toMatchObject([{ body: "Does it run true to size?" }]);
  expect(await auditEntries(server, "view_report_thread")).toHaveLength(2);
});

test("reading one reported message is logged", async () => {
  const { id } = await theirReport({ messageId: chat.reply.id });

  await staff.get(`/concerns/report/${id}`);

  expect(await auditEntries(server, "view_report_message")).toMatchObject([{ subjectId: id }]);
});
