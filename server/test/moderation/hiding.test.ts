import { eraseListingsOf } from "../../src/models/items/eraseListingsOf";
import { postReview } from "../../src/models/reviews/postReview";
import { aBooking } from "../builders/bookings";
import { aFlaggedMessage, aReportOfItem } from "../builders/cases";
import { aLister, anItem } from "../builders/items";
import { aReport } from "../builders/reports";
import { aStudent } from "../builders/students";
import { socketOf } from "../support/sockets";
import { asNewModerator, auditEntries, noticesFor } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

let staff, link;
beforeEach(async () => {
  staff = await asNewModerator(server);
});

const resolve = (fields) => staff.post(`${link}/resolve`).send({ note: "Checked.", ...fields });
const resolveAndHide = () => resolve({ hide: true }).expect(204);
const reconsider = (change) => staff.post(`${link}/${change}`).send({ reason: "I misread it." });
const evidence = async () => (await staff.get(link)).body.evidence;

describe("an item", () => {
  let lister, item;
  beforeEach(async () => {
    lister = await aLister(server);
    item = await anItem(server, lister, { description: "A fake" });
    link = `/concerns/report/${(await aReportOfItem(server, item)).id}`;
  });
  const asAStudent = async () => server.as(await aStudent(server)).get(`/items/${item.id}`);

  test("once hidden is gone for students", async () => {
    await resolveAndHide();

    expect((await asAStudent()).status).toBe(404);
  });

  test("once hidden is kept as evidence", async () => {
    await resolveAndHide();

    expect(await evidence()).toMatchObject({ text: "A fake", photos: [{ id: item.photoIds[0] }] });
  });

  test("once hidden has its open requests declined", async () => {
    const { id, borrower } = await aBooking(server, { state: "requested", item });

    await resolveAndHide();

    expect((await server.as(borrower).get(`/bookings/${id}`)).body.state).toBe("declined");
  });

  test("once hidden is said to be so to a second reporter", async () => {
    const reporter = await aStudent(server);
    const second = await aReportOfItem(server, item, reporter);
    await resolveAndHide();

    await staff.post(`/concerns/report/${second.id}/resolve`).send({ note: "As before." });

    expect((await noticesFor(server, reporter))[0].body).toContain("has hidden the item");
  });

  test("can still be hidden after its report was resolved", async () => {
    await resolve();

    await reconsider("hide").expect(204);

    expect((await asAStudent()).status).toBe(404);
  });

  test("once unhidden can be relisted", async () => {
    await resolveAndHide();

    await reconsider("unhide").expect(204);

    await server.as(lister).patch(`/items/${item.id}`).send({ status: "live" }).expect(200);
  });

  test("once unhidden has its photos erased with the account", async () => {
    await resolveAndHide();
    await reconsider("unhide");

    await eraseListingsOf(server, lister.id);

    expect(await server.db.selectFrom("photos").select("id").execute()).toEqual([]);
  });
});

describe("a message", () => {
  let message, chat;
  beforeEach(async () => {
    message = await aFlaggedMessage(server);
    chat = message.conversation;
    link = `/concerns/flag/${message.id}`;
  });
  const asItsRecipient = async () =>
    (await server.as(chat.lister).get(`/conversations/${chat.id}/messages`)).body.results[0];

  test("once hidden is blank for its recipient", async () => {
    await resolveAndHide();

    expect(await asItsRecipient()).toMatchObject({ body: "", hidden: true });
  });

  test("once hidden is kept as evidence", async () => {
    await resolveAndHide();

    expect(await evidence()).toMatchObject({ text: message.body, hidden: true });
  });

  test("once hidden leaves an open chat", async () => {
    const socket = await socketOf(server, chat.lister);

    await resolveAndHide();

    expect(await socket.next()).toMatchObject({
      type: "message:update",
      data: { id: message.id, body: "", hidden: true },
    });
  });

  test("once unhidden reads as it did", async () => {
    await resolveAndHide();

    await reconsider("unhide");

    expect(await asItsRecipient()).toMatchObject({ body: message.body, hidden: false });
  });

  test("is logged as unhidden, with the reason", async () => {
    await resolveAndHide();

    await reconsider("unhide");

    expect(await auditEntries(server, "unhide_message")).toMatchObject([{ note: "I misread it." }]);
  });

  test("that isn't hidden can't be unhidden", async () => {
    await reconsider("unhide").expect(409);
  });
});

describe("a review", () => {
  let booking;
  beforeEach(async () => {
    booking = await aBooking(server, { state: "returned" });
    const { id, borrower, lister } = booking;
    await postReview(server, lister.id, id, { stars: 5, text: "" });
    const review = await postReview(server, borrower.id, id, { stars: 1, text: "Rude words" });
    link = `/concerns/report/${(await aReport(server, { reviewId: review.id })).id}`;
  });
  const ratingCount = async () => (await server.as(booking.lister).get("/me")).body.ratingCount;

  test("once hidden leaves the rating", async () => {
    await resolveAndHide();

    expect(await ratingCount()).toBe(0);
  });

  test("once hidden is kept as evidence", async () => {
    await resolveAndHide();

    expect(await evidence()).toMatchObject({ text: "Rude words", hidden: true });
  });

  test("isn't hidden without its author being told", async () => {
    await resolveAndHide();

    const titles = (await noticesFor(server, booking.borrower)).map(({ title }) => title);
    expect(titles).toContain("A moderator hid one of your reviews");
  });

  test("once unhidden counts in the rating again", async () => {
    await resolveAndHide();

    await reconsider("unhide");

    expect(await ratingCount()).toBe(1);
  });
});
