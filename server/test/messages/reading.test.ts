import { HOUR_MS, MINUTE_MS } from "@outlend/shared/rules/dates";
import { markRead } from "../../src/models/messages/markRead";
import { aMessage, anAnsweredConversation } from "../builders/messages";
import { aPhoto } from "../builders/photos";
import { aStudent } from "../builders/students";
import { socketOf } from "../support/sockets";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const read = (chat, query = {}) =>
  server.as(chat.borrower).get(`/conversations/${chat.id}/messages`).query(query);
const bodiesOf = ({ body }) => body.results.map((message) => message.body);
const unreadOf = async (student) =>
  (await server.as(student).get("/conversations/unread")).body.count;

async function listerSays(chat, bodies) {
  for (const body of bodies) await aMessage(server, chat, chat.lister, { body });
}

test("pages run back from the latest message, each in the order sent", async () => {
  const chat = await anAnsweredConversation(server);
  await listerSays(chat, ["a", "b", "c", "d"]);

  const latest = await read(chat, { limit: 2 });
  const earlier = await read(chat, { limit: 2, cursor: latest.body.nextCursor });

  expect([bodiesOf(earlier), bodiesOf(latest)].flat()).toEqual(["a", "b", "c", "d"]);
});

test("after a message's id come those that were missed, page by page", async () => {
  const chat = await anAnsweredConversation(server);
  await listerSays(chat, ["a", "b", "c"]);
  server.clock.advance(HOUR_MS);
  const query = { after: chat.reply.id, limit: 2 };

  const first = await read(chat, query);
  const second = await read(chat, { ...query, cursor: first.body.nextCursor });

  expect([bodiesOf(first), bodiesOf(second)]).toEqual([["a", "b"], ["c"]]);
  expect(second.body.nextCursor).toBeNull();
});

test("after a timestamp come the messages sent since", async () => {
  const chat = await anAnsweredConversation(server);
  server.clock.advance(MINUTE_MS);
  await listerSays(chat, ["a", "b"]);

  expect(bodiesOf(await read(chat, { after: chat.reply.createdAt }))).toEqual(["a", "b"]);
});

test("a message from another conversation is no place to start after", async () => {
  const chat = await anAnsweredConversation(server);
  const other = await anAnsweredConversation(server);

  await read(chat, { after: other.reply.id }).expect(400);
});

test.each(["", "/messages"])("a stranger gets 404 from /conversations/:id%s", async (rest) => {
  const { id } = await anAnsweredConversation(server);
  const stranger = await aStudent(server);

  await server.as(stranger).get(`/conversations/${id}${rest}`).expect(404);
});

test("a message that a moderator hid comes without its words or photo", async () => {
  const chat = await anAnsweredConversation(server);
  await aMessage(server, chat, chat.lister, { photoUrl: (await aPhoto(server, chat.lister)).url });
  await server.db.updateTable("messages").set({ hiddenAt: server.clock.now() }).execute();

  const { body } = await read(chat);

  expect(body.results.at(-1)).toMatchObject({ hidden: true, body: "", photoUrl: null });
});

test("the unread count adds up the other people's messages", async () => {
  const first = await anAnsweredConversation(server);
  const second = await anAnsweredConversation(server, { borrower: first.borrower });
  await listerSays(second, ["a"]);

  expect(await unreadOf(first.borrower)).toBe(3);
  expect(await unreadOf(second.lister)).toBe(0);
});

test("reading tells the sender and clears the count", async () => {
  const { id, borrower, lister } = await anAnsweredConversation(server);
  const [reader, sender] = [await socketOf(server, borrower), await socketOf(server, lister)];

  reader.send("message:read", { conversationId: id });

  expect(await sender.next()).toEqual({
    type: "message:read",
    data: { conversationId: id, userId: borrower.id, position: 2 },
  });
  expect(await unreadOf(borrower)).toBe(0);
});

test("a message can't be read before it is sent", async () => {
  const chat = await anAnsweredConversation(server);

  await markRead(server, chat.borrower.id, { conversationId: chat.id, position: 99 });
  await listerSays(chat, ["a"]);

  expect(await unreadOf(chat.borrower)).toBe(1);
});

test("a late mark from another phone doesn't make messages unread again", async () => {
  const { id, borrower } = await anAnsweredConversation(server);

  await markRead(server, borrower.id, { conversationId: id, position: 2 });
  await markRead(server, borrower.id, { conversationId: id, position: 1 });

  expect(await unreadOf(borrower)).toBe(0);
});
