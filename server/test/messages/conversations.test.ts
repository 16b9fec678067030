import { conversationSchema } from "@outlend/shared/contracts/messages";
import { MINUTE_MS } from "@outlend/shared/rules/dates";
import { spendAllowance } from "../../src/models/auth/allowances";
import { hideItem } from "../../src/models/items/hideItem";
import { NEW_CONVERSATIONS } from "../../src/models/messages/startConversation";
import { aUserBlock } from "../builders/blocks";
import { aBooking } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { aConversation, aMessage, anAnsweredConversation } from "../builders/messages";
import { aStudent } from "../builders/students";
import { changeRow } from "../support/rows";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const ask = (student, item) => server.as(student).post("/conversations").send({ itemId: item.id });
const list = async (student, query = {}) =>
  (await server.as(student).get("/conversations").query(query).expect(200)).body;
const idsOf = (rows) => rows.map(({ id }) => id);

describe("starting", () => {
  test("asking about an item starts a conversation with its lister", async () => {
    const lister = await aLister(server, { displayName: "Zoe Kim" });
    const borrower = await aStudent(server);

    const { body } = await ask(borrower, await anItem(server, lister)).expect(201);

    expect(conversationSchema.strict().parse(body)).toMatchObject({
      participantIds: [borrower.id, lister.id],
      other: { name: "Zoe K." },
      item: { title: "Velvet mini", live: true },
    });
  });

  test("asking twice at once gives one conversation", async () => {
    const item = await anItem(server, await aLister(server));
    const borrower = await aStudent(server);

    const [first, second] = await Promise.all([
      ask(borrower, item).expect(201),
      ask(borrower, item).expect(201),
    ]);

    expect(second.body.id).toBe(first.body.id);
  });

  test("an unverified student can't start one", async () => {
    const item = await anItem(server, await aLister(server));

    const { body } = await ask(await aStudent(server, { verification: "none" }), item);

    expect(body.error.code).toBe("unverified");
  });

  test("nobody can ask about their own item", async () => {
    const lister = await aLister(server);

    await ask(lister, await anItem(server, lister)).expect(403);
  });

  test("a draft can't be asked about", async () => {
    const draft = await anItem(server, await aLister(server), { status: "draft" });

    await ask(await aStudent(server), draft).expect(404);
  });

  test("past the hourly limit, old conversations open and new ones don't", async () => {
    const { borrower, lister, item } = await aConversation(server);
    for (let started = 1; started < NEW_CONVERSATIONS.limit; started++) {
      await spendAllowance(server, NEW_CONVERSATIONS, borrower.id);
    }

    await ask(borrower, await anItem(server, lister)).expect(429);
    await ask(borrower, item).expect(201);
  });

  test("a lister opens a booking's conversation, with the booking pinned", async () => {
    const { id, lister, startDate } = await aBooking(server, { state: "accepted" });

    const { body } = await server.as(lister).post(`/bookings/${id}/conversation`).expect(201);

    expect(body).toMatchObject({ role: "lister", booking: { id, state: "accepted", startDate } });
  });

  test("a stranger can't open a booking's conversation", async () => {
    const { id } = await aBooking(server);
    const stranger = await aStudent(server);

    await server.as(stranger).post(`/bookings/${id}/conversation`).expect(404);
  });
});

describe("the pinned card", () => {
  const read = async ({ id, borrower }) =>
    (await server.as(borrower).get(`/conversations/${id}`)).body;

  test("a booking under way stays pinned when a later request is declined", async () => {
    const { id, lister, borrower, item } = await aBooking(server, { state: "accepted" });
    const about = { lister, borrower, item };
    server.clock.advance(MINUTE_MS);
    const dates = { startDate: "2035-08-01", endDate: "2035-08-02" };
    await aBooking(server, { ...about, ...dates, state: "declined" });

    expect((await read(await aConversation(server, about))).booking.id).toBe(id);
  });

  test("an item that a moderator hid shows neither its title nor its photo", async () => {
    const chat = await aConversation(server);

    await hideItem(server, chat.item.id);

    expect((await read(chat)).item).toMatchObject({ title: "Removed outfit", coverUrl: null });
  });
});

describe("the list", () => {
  async function chatsWith(lister, count) {
    const chats = [];
    while (chats.length < count) chats.push(await anAnsweredConversation(server, { lister }));
    return chats;
  }

  test("the latest message puts its conversation first", async () => {
    const lister = await aLister(server);
    const [, revived] = await chatsWith(lister, 3);
    server.clock.advance(MINUTE_MS);
    const message = await aMessage(server, revived, revived.borrower);

    const { results } = await list(lister);

    expect(results[0]).toMatchObject({ id: revived.id, lastMessage: message, unreadCount: 1 });
  });

  test("a conversation with nothing said isn't listed", async () => {
    const { lister } = await aConversation(server);

    expect((await list(lister)).results).toEqual([]);
  });

  test("pages repeat and miss nothing when times are equal", async () => {
    const lister = await aLister(server);
    const chats = await chatsWith(lister, 3);

    const first = await list(lister, { limit: 2 });
    const second = await list(lister, { limit: 2, cursor: first.nextCursor });

    expect(idsOf([...first.results, ...second.results]).sort()).toEqual(idsOf(chats).sort());
  });

  test("a page takes one statement after the sign-in check", async () => {
    const lister = await aLister(server);
    await chatsWith(lister, 3);

    expect(await server.statementsDuring(() => list(lister))).toHaveLength(2);
  });
});

describe("closed conversations", () => {
  const closedFor = async (student, { id }) =>
    (await server.as(student).get(`/conversations/${id}`)).body.closed;

  async function aBlockedConversation() {
    const chat = await anAnsweredConversation(server);
    await aUserBlock(server, chat.borrower, chat.lister);
    return chat;
  }

  test.each(["borrower", "lister"])("after a block the %s can't write", async (role) => {
    const chat = await aBlockedConversation();

    await expect(aMessage(server, chat, chat[role])).rejects.toThrow("can't message this person");
  });

  test("a block takes the conversation off both lists and the unread count", async () => {
    const { borrower, lister } = await aBlockedConversation();

    expect((await list(borrower)).results).toEqual([]);
    expect((await list(lister)).results).toEqual([]);
    await server.as(borrower).get("/conversations/unread").expect({ count: 0 });
  });

  test("only the blocker is told of the block", async () => {
    const chat = await aBlockedConversation();

    expect(await closedFor(chat.borrower, chat)).toBe("you_blocked");
    expect(await closedFor(chat.lister, chat)).toBe("unavailable");
  });

  test("a block stops a new conversation about another item", async () => {
    const { borrower, lister } = await aBlockedConversation();

    await ask(borrower, await anItem(server, lister)).expect(404);
  });

  test.each([
    ["suspended", { suspended: true }],
    ["deleted", { deletedAt: new Date("2035-06-01") }],
  ])("a conversation with a %s account says so and takes no messages", async (reason, change) => {
    const chat = await anAnsweredConversation(server);
    await changeRow(server, "users", chat.lister, change);

    expect(await closedFor(chat.borrower, chat)).toBe(reason);
    await expect(aMessage(server, chat, chat.borrower)).rejects.toThrow("can't message");
  });
});
