import { conversationEndpoints as endpoints } from "@outlend/shared/contracts/messages";
import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { aConversation, aMessage, CONVERSATION_ID, ZOE } from "../server/messages";
import { aPage } from "../server/stores";
import { findButton, pressButton } from "../support/forms";
import { sendFrame } from "../support/socket";
import { expectRetryOffered } from "../support/retry";
import { bubbles, composer, myMessage, openThread, send, THREAD_LINK } from "./thread";

const server = memoryServerForEachTest();
afterEach(() => act(() => focusManager.setFocused(undefined)));

const aPinnedBooking = (state) => ({
  id: randomUUID(),
  state,
  startDate: "2027-06-11",
  endDate: "2027-06-13",
  meetingPlace: "Campus library",
});

test("the thread shows a skeleton while its messages load", async () => {
  server.on(endpoints.messages, never);
  await server.open(THREAD_LINK);
  await composer();

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("messages that fail to load offer another try", async () => {
  server.on(endpoints.messages, refuse("internal"));
  await server.open(THREAD_LINK);

  await expectRetryOffered();
});

test("before there is a booking, the item and its price are pinned", async () => {
  await openThread(server);

  expect(await findButton(/Puff-sleeve midi/)).toHaveTextContent(/\$18 a day/);
});

test("a booking is pinned with its dates, place and state", async () => {
  await openThread(server, { booking: aPinnedBooking("handed_over") });

  expect(screen.getByText("Fri 11 – Sun 13 June · Campus library")).toBeOnTheScreen();
  expect(screen.getByText("Handed over")).toBeOnTheScreen();
});

test("the pinned booking follows booking:update", async () => {
  const booking = aPinnedBooking("requested");
  await openThread(server, { booking });

  server.on(endpoints.get, aConversation({ booking: { ...booking, state: "accepted" } }));
  await sendFrame(server, "booking:update", { id: booking.id, state: "accepted" });

  expect(await screen.findByText("Accepted")).toBeOnTheScreen();
});

test("each day's messages are under one label", async () => {
  const noonOn = (day) => new Date(2035, 5, day, 12).toISOString();
  const messages = [1, 4, 5, 5].map((day, index) =>
    aMessage({ position: index + 1, createdAt: noonOn(day) }),
  );
  server.on(endpoints.messages, aPage(...messages));
  await server.open(THREAD_LINK, { now: noonOn(5) });

  expect(await screen.findAllByText("Today")).toHaveLength(1);
  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
  expect(screen.getByText(/^Friday,? 1 June$/)).toBeOnTheScreen();
});

test("fifteen messages in the same instant show in the order sent", async () => {
  await openThread(server);
  const { createdAt } = aMessage();
  const messages = Array.from({ length: 15 }, (_, index) =>
    aMessage({ position: index + 1, body: `Thought ${index}`, createdAt }),
  );

  for (const message of messages.toReversed()) await sendFrame(server, "message:new", message);

  await waitFor(() => expect(bubbles()).toEqual(messages.map(({ body }) => `Zoe K.: ${body}`)));
});

test("earlier messages load above the latest", async () => {
  server.on(endpoints.messages, ({ query }) => {
    if (query.after) return aPage();
    if (query.cursor) return aPage(aMessage({ position: 1, body: "First" }));
    return { ...aPage(aMessage({ position: 2, body: "Second" })), nextCursor: "earlier" };
  });
  await server.open(THREAD_LINK);

  await pressButton("Show earlier messages");

  await waitFor(() => expect(bubbles()).toEqual(["Zoe K.: First", "Zoe K.: Second"]));
});

test("my last message goes from Sent to Read", async () => {
  await openThread(server, { messages: [myMessage()] });
  await screen.findByText(/· Sent$/);

  server.on(endpoints.get, aConversation({ otherReadPosition: 1 }));
  const mark = { conversationId: CONVERSATION_ID, userId: ZOE.id, position: 1 };
  await sendFrame(server, "message:read", mark);

  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

test("opening a thread reports its messages as read", async () => {
  const { sent } = await openThread(server, { messages: [aMessage({ position: 7 })] });

  await waitFor(() =>
    expect(sent("message:read")).toEqual([{ conversationId: CONVERSATION_ID, position: 7 }]),
  );
});

test("a message that arrives with the app in the background stays unread", async () => {
  const { sent } = await openThread(server);
  act(() => focusManager.setFocused(false));

  await sendFrame(server, "message:new", aMessage({ body: "Are you there?" }));
  await screen.findByText("Are you there?");
  await send("A later frame");

  await waitFor(() => expect(sent("message:send")).toHaveLength(1));
  expect(sent("message:read")).toEqual([]);
});
