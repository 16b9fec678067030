import { randomUUID } from "node:crypto";
import { aBooking, aCheckout } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { aMessage, anAnsweredConversation } from "../builders/messages";
import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const block = (blocker, blocked) => server.as(blocker).put(`/me/blocked-users/${blocked.id}`);
const unblock = (blocker, blocked) => server.as(blocker).delete(`/me/blocked-users/${blocked.id}`);
const blockedPage = async (student, query = {}) =>
  (await server.as(student).get("/me/blocked-users").query(query).expect(200)).body;
const blockedNames = async (student) =>
  (await blockedPage(student)).results.map(({ name }) => name);
const stateOf = async ({ id, borrower }) =>
  (await server.as(borrower).get(`/bookings/${id}`).expect(200)).body.state;

async function twoStudents() {
  return { mia: await aStudent(server), zoe: await aLister(server, { displayName: "Zoe Kim" }) };
}

describe("the list of blocked users", () => {
  test("shows a blocked person by first name and last initial", async () => {
    const { mia, zoe } = await twoStudents();
    await block(mia, zoe).expect(204);
    expect(await blockedNames(mia)).toEqual(["Zoe K."]);
  });

  test("doesn't show who has blocked you", async () => {
    const { mia, zoe } = await twoStudents();
    await block(mia, zoe);
    expect(await blockedNames(zoe)).toEqual([]);
  });

  test("holds a person once, however often they are blocked", async () => {
    const { mia, zoe } = await twoStudents();
    await block(mia, zoe);
    await block(mia, zoe).expect(204);
    expect(await blockedNames(mia)).toHaveLength(1);
  });

  test("pages without repeating or missing anyone", async () => {
    const mia = await aStudent(server);
    const others = [await aStudent(server), await aStudent(server), await aStudent(server)];
    for (const other of others) await block(mia, other);

    const first = await blockedPage(mia, { limit: 2 });
    const second = await blockedPage(mia, { limit: 2, cursor: first.nextCursor });

    const ids = (people) => people.map(({ id }) => id).sort();
    expect(ids([...first.results, ...second.results])).toEqual(ids(others));
  });
});

describe("blocking", () => {
  test("is open to a student who hasn't verified", async () => {
    const newcomer = await aStudent(server, { verification: "none" });
    await block(newcomer, await aStudent(server)).expect(204);
  });

  test("yourself is refused", async () => {
    const mia = await aStudent(server);
    await block(mia, mia).expect(400);
  });

  test("someone who doesn't exist answers 404", async () => {
    await block(await aStudent(server), { id: randomUUID() }).expect(404);
  });

  test("hides the blocker's items from the blocked person", async () => {
    const { mia, zoe } = await twoStudents();
    const item = await anItem(server, zoe);
    await block(zoe, mia);
    await server.as(mia).get(`/items/${item.id}`).expect(404);
  });

  test("takes the blocked person's items out of search", async () => {
    const { mia, zoe } = await twoStudents();
    await anItem(server, zoe);
    await block(mia, zoe);
    const { body } = await server.as(mia).get("/items").expect(200);
    expect(body.results).toEqual([]);
  });

  test("stops messages", async () => {
    const chat = await anAnsweredConversation(server);
    await block(chat.lister, chat.borrower);
    await expect(aMessage(server, chat, chat.borrower)).rejects.toMatchObject({
      code: "forbidden",
    });
  });

  test("stops new requests", async () => {
    const { mia, zoe } = await twoStudents();
    const checkout = aCheckout(server, await anItem(server, zoe));
    await block(zoe, mia);
    await server
      .as(mia)
      .post("/bookings")
      .set("Idempotency-Key", randomUUID())
      .send(checkout)
      .expect(404);
  });

  test.each([
    ["requested", "cancelled"],
    ["accepted", "disputed"],
    ["handed_over", "disputed"],
    ["completed", "completed"],
  ])("leaves a %s booking between the two %s", async (state, expected) => {
    const booking = await aBooking(server, { state });
    await block(booking.borrower, booking.lister).expect(204);
    expect(await stateOf(booking)).toBe(expected);
  });

  test("leaves no request open, even one sent at the same moment", async () => {
    const { mia, zoe } = await twoStudents();
    const items = await Promise.all([1, 2, 3, 4].map(() => anItem(server, zoe)));

    const requests = items.map((item) => aBooking(server, { borrower: mia, item }));
    await Promise.allSettled([...requests, block(zoe, mia)]);

    const bookings = await server.db.selectFrom("bookings").select("state").execute();
    expect(bookings).not.toContainEqual({ state: "requested" });
  });

  test("leaves bookings with other people alone", async () => {
    const booking = await aBooking(server);
    await block(await aStudent(server), booking.lister).expect(204);
    expect(await stateOf(booking)).toBe("requested");
  });
});

describe("unblocking", () => {
  test("brings the person's items back", async () => {
    const { mia, zoe } = await twoStudents();
    const item = await anItem(server, zoe);
    await block(mia, zoe);
    await unblock(mia, zoe).expect(204);
    await server.as(mia).get(`/items/${item.id}`).expect(200);
  });

  test("can't lift a block that the other person made", async () => {
    const { mia, zoe } = await twoStudents();
    await block(mia, zoe);
    await unblock(zoe, mia).expect(204);
    expect(await blockedNames(mia)).toEqual(["Zoe K."]);
  });
});
