import { markRead } from "../../src/models/messages/markRead";
import { MESSAGE_RUN_MS } from "../../src/models/messages/messageNotices";
import { aConversation, aMessage } from "../builders/messages";
import { allRows } from "../support/rows";
import { runDueJobs } from "../support/runJobs";
import { openSocket } from "../support/sockets";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const inbox = () => allRows(server, "notifications");

async function pushes() {
  await runDueJobs(server);
  return server.push.sent;
}

async function anUnreadMessage() {
  const chat = await aConversation(server);
  await aMessage(server, chat, chat.borrower);
  return chat;
}

test("a run of unread messages is pushed once, naming the sender", async () => {
  const chat = await anUnreadMessage();

  await aMessage(server, chat, chat.borrower);

  expect(await pushes()).toMatchObject([
    {
      userId: chat.lister.id,
      title: "Mia N. sent you a message",
      data: { link: `/conversation/${chat.id}` },
    },
  ]);
});

test("a message after a long pause is pushed again, and keeps one entry in the inbox", async () => {
  const chat = await anUnreadMessage();
  server.clock.advance(MESSAGE_RUN_MS);

  await aMessage(server, chat, chat.borrower);

  expect(await pushes()).toHaveLength(2);
  expect(await inbox()).toMatchObject([{ createdAt: server.clock.now() }]);
});

test("reading the thread reads its entry in the inbox", async () => {
  const chat = await anUnreadMessage();

  await markRead(server, chat.lister.id, { conversationId: chat.id });

  expect(await inbox()).toMatchObject([{ readAt: server.clock.now() }]);
});

test("the first message after reading is announced afresh", async () => {
  const chat = await anUnreadMessage();
  await markRead(server, chat.lister.id, { conversationId: chat.id });

  await aMessage(server, chat, chat.borrower);

  expect(await inbox()).toMatchObject([{ readAt: null }]);
});

test("no log, notice or push holds a message's words or the socket's token", async () => {
  const { id, borrower } = await aConversation(server);
  const socket = await openSocket(server, borrower.accessToken);

  await socket.ask("message:send", { conversationId: id, body: "marmalade" });

  const traces = JSON.stringify([await inbox(), await pushes(), server.logs]);
  expect(traces).not.toContain("marmalade");
  expect(traces).not.toContain(borrower.accessToken);
});
