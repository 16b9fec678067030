import { REPORT_ALLOWANCE } from "../../src/models/safety/fileReport";
import { aBooking } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { anAnsweredConversation } from "../builders/messages";
import { aStudent } from "../builders/students";
import { allRows } from "../support/rows";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const report = (reporter, kind, target, overrides = {}) =>
  server
    .as(reporter)
    .post("/reports")
    .send({ kind, targetId: target.id, reason: "scam", ...overrides });
const storedReports = () => allRows(server, "reports");

async function aReview({ revealed }) {
  const { id, borrowerId, listerId } = await aBooking(server, { state: "returned" });
  const now = server.clock.now();
  return server.db
    .insertInto("reviews")
    .values({
      bookingId: id,
      authorId: borrowerId,
      targetId: listerId,
      stars: 1,
      createdAt: now,
      revealedAt: revealed ? now : null,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

test("a report of a user is stored as open, with its reason and details", async () => {
  const [mia, zoe] = [await aStudent(server), await aStudent(server)];
  await report(mia, "user", zoe, { reason: "unsafe", details: " Followed me. " }).expect(201);
  expect(await storedReports()).toMatchObject([
    {
      reporterId: mia.id,
      targetUserId: zoe.id,
      reason: "unsafe",
      details: "Followed me.",
      status: "open",
    },
  ]);
});

test("a report of an item is about its lister", async () => {
  const item = await anItem(server, await aLister(server));
  await report(await aStudent(server), "item", item).expect(201);
  expect(await storedReports()).toMatchObject([{ itemId: item.id, targetUserId: item.listerId }]);
});

test("a report of a message is about its sender", async () => {
  const { borrower, lister, reply } = await anAnsweredConversation(server);
  await report(borrower, "message", reply).expect(201);
  expect(await storedReports()).toMatchObject([{ messageId: reply.id, targetUserId: lister.id }]);
});

test("a report of a review is about its author", async () => {
  const review = await aReview({ revealed: true });
  await report(await aStudent(server), "review", review).expect(201);
  expect(await storedReports()).toMatchObject([
    { reviewId: review.id, targetUserId: review.authorId },
  ]);
});

test("a student who hasn't verified can report", async () => {
  const newcomer = await aStudent(server, { verification: "none" });
  await report(newcomer, "user", await aStudent(server)).expect(201);
});

test("an item can still be reported after its lister removes it", async () => {
  const item = await anItem(server, await aLister(server), { status: "removed" });
  await report(await aStudent(server), "item", item).expect(201);
});

test("a message can still be reported after its sender blocks the reader", async () => {
  const { borrower, lister, reply } = await anAnsweredConversation(server);
  await server.as(lister).put(`/me/blocked-users/${borrower.id}`).expect(204);
  await report(borrower, "message", reply).expect(201);
});

test("a message in other people's chat can't be reported", async () => {
  const { reply } = await anAnsweredConversation(server);
  await report(await aStudent(server), "message", reply).expect(404);
});

test("a draft can't be reported", async () => {
  const draft = await anItem(server, await aLister(server), { status: "draft", publishedAt: null });
  await report(await aStudent(server), "item", draft).expect(404);
});

test("a review that isn't showing yet can't be reported", async () => {
  await report(await aStudent(server), "review", await aReview({ revealed: false })).expect(404);
});

test("reporting your own item is refused", async () => {
  const lister = await aLister(server);
  await report(lister, "item", await anItem(server, lister)).expect(400);
});

test("'Something else' needs a few words", async () => {
  const [mia, zoe] = [await aStudent(server), await aStudent(server)];
  const { body } = await report(mia, "user", zoe, { reason: "other", details: " " }).expect(400);
  expect(body.error.fields).toEqual({ details: "Tell us a little about what happened." });
});

test("the same report sent again is stored once", async () => {
  const [mia, zoe] = [await aStudent(server), await aStudent(server)];
  await report(mia, "user", zoe).expect(201);
  await report(mia, "user", zoe).expect(201);
  expect(await storedReports()).toHaveLength(1);
});

test("a second report with new details is kept too", async () => {
  const [mia, zoe] = [await aStudent(server), await aStudent(server)];
  await report(mia, "user", zoe).expect(201);
  await report(mia, "user", zoe, { details: "It happened again." }).expect(201);
  expect(await storedReports()).toHaveLength(2);
});

test("the reported person isn't told", async () => {
  const [mia, zoe] = [await aStudent(server), await aStudent(server)];
  await report(mia, "user", zoe).expect(201);
  await server.as(zoe).get("/notifications/unread").expect(200, { count: 0 });
});

test("reports past the hourly limit are refused", async () => {
  const [mia, zoe] = [await aStudent(server), await aStudent(server)];
  for (let sent = 0; sent < REPORT_ALLOWANCE.limit; sent++) {
    await report(mia, "user", zoe, { details: `Report ${sent}` }).expect(201);
  }
  await report(mia, "user", zoe).expect(429);
});
