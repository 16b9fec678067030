import { conversationEndpoints as endpoints } from "@outlend/shared/contracts/messages";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { anAccount } from "../server/accounts";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { aConversation, aMessage } from "../server/messages";
import { aPage } from "../server/stores";
import { findButton, pressButton } from "../support/forms";
import { sendFrame } from "../support/socket";
import { expectRetryOffered } from "../support/retry";
import { composer, THREAD_LINK, type } from "./thread";

const server = memoryServerForEachTest();

const listOne = (overrides) =>
  server.on(endpoints.list, aPage(aConversation({ lastMessage: aMessage(), ...overrides })));

test("the list shows a skeleton while it loads", async () => {
  server.on(endpoints.list, never);
  await server.open("/messages");
  await screen.findByRole("heading", { name: "Messages" });

  expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
});

test("with no conversations, it points to Browse", async () => {
  await server.open("/messages");

  expect(await findButton("Browse outfits")).toBeOnTheScreen();
});

test("an unverified student is pointed to Verify instead", async () => {
  server.on(accountEndpoints.get, anAccount({ verification: "none" }));
  await server.open("/messages");

  expect(await findButton("Verify identity")).toBeOnTheScreen();
});

test("a list that fails offers another try", async () => {
  server.on(endpoints.list, refuse("internal"));
  await server.open("/messages");

  await expectRetryOffered();
});

test("offline, the list stays under a banner", async () => {
  listOne();
  const app = await server.open("/messages");
  await screen.findByText("The Spare Rail");

  await app.setConnected(false);

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText("The Spare Rail")).toBeOnTheScreen();
});

test("a row names the store, the outfit, the unread count and the last words", async () => {
  listOne({ unreadCount: 2 });
  await server.open("/messages");

  const row = await findButton("The Spare Rail, Puff-sleeve midi, 2 unread, It's a true 10.");

  expect(row).toBeOnTheScreen();
});

test("a lister sees the borrower's name", async () => {
  listOne({ role: "lister" });
  await server.open("/messages");

  expect(await screen.findByText("Zoe K.")).toBeOnTheScreen();
});

test("a new message raises the tab's badge", async () => {
  await server.open("/messages");
  await screen.findByText("No messages yet");

  server.on(endpoints.unread, { count: 1 });
  await sendFrame(server, "message:new", aMessage());

  expect(await screen.findByRole("tab", { name: "Messages, 1 waiting" })).toBeOnTheScreen();
});

test("typed text shows in the list as a draft, and is there on going back in", async () => {
  listOne();
  await server.open("/messages");
  await pressButton(/The Spare Rail/);
  await type("Could I try it");

  await pressButton("Back");
  await pressButton(/Draft: Could I try it/);

  expect(await composer()).toHaveDisplayValue("Could I try it");
});

test("asking about an item leads to its thread", async () => {
  const itemId = randomUUID();
  const app = await server.open(`/ask/${itemId}`);

  await composer();

  expect(server.callsTo(endpoints.start)).toMatchObject([{ body: { itemId } }]);
  expect(app.pathname()).toBe(THREAD_LINK);
});

test("a booking's chat link leads to its thread", async () => {
  const id = randomUUID();
  const app = await server.open(`/booking-chat/${id}`);

  await composer();

  expect(server.callsTo(endpoints.startForBooking)).toMatchObject([{ params: { id } }]);
  expect(app.pathname()).toBe(THREAD_LINK);
});

test("asking about an item that has gone says so", async () => {
  server.on(endpoints.start, refuse("not_found", "We couldn't find that outfit."));
  await server.open(`/ask/${randomUUID()}`);

  expect(await screen.findByText("We couldn't find that outfit.")).toBeOnTheScreen();
});
