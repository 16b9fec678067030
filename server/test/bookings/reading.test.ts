import { MINUTE_MS } from "@outlend/shared/rules/dates";
import { bookingChangedTopic } from "../../src/realtime/userEvents";
import { aBooking } from "../builders/bookings";
import { aLister } from "../builders/items";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, read } = bookingCalls(server);

/** A lister whose bookings were made in this order, a minute apart. */
async function aListerWith(states) {
  const lister = await aLister(server);
  for (const state of states) {
    await aBooking(server, { state, lister });
    server.clock.advance(MINUTE_MS);
  }
  return lister;
}

async function lending(lister, query = {}) {
  return (
    await server
      .as(lister)
      .get("/bookings")
      .query({ role: "lister", ...query })
      .expect(200)
  ).body;
}

test("only the lister sees the code, the friend and the shares", async () => {
  const booking = await aBooking(server, { state: "accepted" });

  const borrowers = await read(booking, "borrower");
  const listers = await read(booking, "lister");

  expect(Object.keys(listers).filter((field) => !(field in borrowers))).toEqual([
    "handoverCode",
    "commissionMinor",
    "friendShareMinor",
    "runnerShareMinor",
    "friendLabel",
  ]);
});

test("a stranger can't read a booking", async () => {
  const { id } = await aBooking(server);

  await server
    .as(await aStudent(server))
    .get(`/bookings/${id}`)
    .expect(404);
});

test.each(["accept", "decline", "cancel", "return", "new-code"])(
  "a stranger's %s finds no booking",
  async (action) => {
    const booking = { ...(await aBooking(server)), stranger: await aStudent(server) };

    await act(booking, "stranger", action).expect(404);
  },
);

test("a request shows its lister their choices and the time left", async () => {
  expect(await read(await aBooking(server), "lister")).toMatchObject({
    actions: ["accept", "decline"],
    nextAction: "accept",
    deadline: { kind: "answer", at: "2035-06-02T00:00:00.000Z" },
    otherParty: { name: "Mia N." },
  });
});

test("the timeline has each step in order", async () => {
  const { timeline } = await read(await aBooking(server, { state: "completed" }));

  expect(timeline.map(({ state }) => state)).toEqual([
    "requested",
    "accepted",
    "handed_over",
    "returned",
    "completed",
  ]);
});

test("a change is broadcast for both parties' open screens", async () => {
  const booking = await aBooking(server);
  const heard = new Promise((resolve) => {
    server.broadcasts.on(bookingChangedTopic, (change) => {
      if (change.state === "declined") resolve(change);
    });
  });

  await act(booking, "lister", "decline");

  expect(await heard).toMatchObject({
    id: booking.id,
    userIds: [booking.borrowerId, booking.listerId],
  });
});

test("a booking's photos still open after its listing is taken down", async () => {
  const booking = await aBooking(server);
  await server.db.updateTable("photos").set({ listed: false }).execute();

  await server.visitor.get((await read(booking)).coverUrl).expect(200);
});

test("bookings that need you come first, then those under way, across pages", async () => {
  const lister = await aListerWith(["requested", "accepted", "declined", "handed_over"]);

  const first = await lending(lister, { limit: 2 });
  const second = await lending(lister, { limit: 2, cursor: first.nextCursor });

  expect([...first.results, ...second.results].map(({ state }) => state)).toEqual([
    "requested",
    "handed_over",
    "accepted",
    "declined",
  ]);
});

test("an outfit that is out comes before a newer booking that hasn't started", async () => {
  const lister = await aListerWith(["handed_over", "accepted"]);

  const { results } = await lending(lister, {});

  expect(results.map(({ state }) => state)).toEqual(["handed_over", "accepted"]);
});

test("what a student lends isn't listed under borrowing", async () => {
  const lister = await aListerWith(["requested"]);

  expect((await lending(lister, { role: "borrower" })).results).toEqual([]);
});

test("the counts are of the bookings that need you", async () => {
  const lister = await aListerWith(["requested", "requested", "accepted"]);

  await server.as(lister).get("/bookings/counts").expect({ borrower: 0, lister: 2 });
});

test("a longer page takes no more statements", async () => {
  const lister = await aListerWith(["requested", "accepted", "returned"]);

  const forOne = await server.statementsDuring(() => lending(lister, { limit: 1 }));
  const forThree = await server.statementsDuring(() => lending(lister, { limit: 3 }));

  expect(forThree).toHaveLength(forOne.length);
});
