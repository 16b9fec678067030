import { readdirSync } from "node:fs";
import { notify } from "../../src/models/notifications/notify";
import { encodePhoto } from "../../src/models/photos/photoFiles";
import { storePhoto } from "../../src/models/photos/storePhoto";
import { aBooking } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { anAnsweredConversation } from "../builders/messages";
import { aJpeg } from "../builders/photos";
import { aStudent, PASSWORD } from "../builders/students";
import { allRows } from "../support/rows";
import { runDueJobs } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const deleteAccount = (student, password = PASSWORD) =>
  server.as(student).post("/me/deletion").send({ password });

test("a deleted account is signed out and can't sign in again", async () => {
  const mia = await aStudent(server);

  await deleteAccount(mia).expect(204);

  await server.as(mia).get("/me").expect(401);
  await server.visitor
    .post("/auth/login")
    .send({ email: mia.email, password: PASSWORD })
    .expect(401);
});

test("a wrong password deletes nothing", async () => {
  const mia = await aStudent(server);

  await deleteAccount(mia, "not it").expect(400);

  await server.as(mia).get("/me").expect(200);
});

test("the name, email, date of birth, campus and payout account are erased", async () => {
  const mia = await aLister(server, { payoutAccountId: "payout-1" });

  await deleteAccount(mia);

  const stored = JSON.stringify(await allRows(server, "users"));
  for (const detail of [mia.displayName, mia.email, mia.dob, mia.campusId, "payout-1"]) {
    expect(stored).not.toContain(detail);
  }
});

test.each(["accepted", "handed_over", "late", "disputed"])(
  "a booking that is %s stops both parties, with the reason",
  async (state) => {
    const { borrower, lister } = await aBooking(server, { state });

    for (const party of [borrower, lister]) {
      const { body } = await deleteAccount(party).expect(409);
      expect(body.error.message).toMatch(/Velvet mini/);
    }
  },
);

test("the booking in the way can be asked for beforehand", async () => {
  const booking = await aBooking(server, { state: "accepted" });

  const { body } = await server.as(booking.borrower).get("/me/deletion").expect(200);

  expect(body.blocker.bookingId).toBe(booking.id);
});

test("an open request is cancelled", async () => {
  const { id, borrower, lister } = await aBooking(server);

  await deleteAccount(borrower).expect(204);

  const { body } = await server.as(lister).get(`/bookings/${id}`).expect(200);
  expect(body.state).toBe("cancelled");
});

test("of an accept and a deletion at the same moment, only one succeeds", async () => {
  const { id, borrower, lister } = await aBooking(server);

  const answers = await Promise.all([
    deleteAccount(borrower),
    server.as(lister).post(`/bookings/${id}/accept`),
  ]);

  expect(answers.filter((answer) => !answer.ok)).toMatchObject([{ status: 409 }]);
});

test("listings and their photos go", async () => {
  const mia = await aLister(server);
  const item = await anItem(server, mia);

  await deleteAccount(mia);

  await server
    .as(await aStudent(server))
    .get(`/items/${item.id}`)
    .expect(404);
  await server.visitor.get(`/photos/${item.photoIds[0]}/full.jpg`).expect(404);
});

test("ID photos are erased from storage", async () => {
  const mia = await aStudent(server);
  const id = await storePhoto(
    server,
    mia.id,
    "identity",
    await encodePhoto(await aJpeg(), "selfie"),
  );
  const storedFiles = () => readdirSync(server.settings.PHOTO_FOLDER, { recursive: true }).join();
  expect(storedFiles()).toContain(id);

  await deleteAccount(mia);
  await runDueJobs(server);

  expect(storedFiles()).not.toContain(id);
});

test("saved outfits go", async () => {
  const mia = await aStudent(server);
  const item = await anItem(server, await aLister(server));
  const saved = { userId: mia.id, itemId: item.id, createdAt: server.clock.now() };
  await server.db.insertInto("savedItems").values(saved).execute();

  await deleteAccount(mia);

  expect(await allRows(server, "savedItems")).toEqual([]);
});

test("notifications go", async () => {
  const mia = await aStudent(server);
  await notify(server, mia.id, { topic: "account", title: "Hello", body: "Hello", link: "/" });

  await deleteAccount(mia);

  expect(await allRows(server, "notifications")).toEqual([]);
});

test("the other party can still read the messages", async () => {
  const { id, borrower, lister } = await anAnsweredConversation(server);

  await deleteAccount(lister).expect(204);

  const { body } = await server.as(borrower).get(`/conversations/${id}/messages`).expect(200);
  expect(body.results.map((message) => message.body)).toContain("It does.");
});
