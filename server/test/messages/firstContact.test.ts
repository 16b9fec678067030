import { aBooking } from "../builders/bookings";
import { aConversation, aMessage, anAnsweredConversation } from "../builders/messages";
import { aPhoto } from "../builders/photos";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

async function sendTexts(count, chat, sender) {
  for (let sent = 0; sent < count; sent++) await aMessage(server, chat, sender);
}

async function sendPhoto(chat, sender) {
  return aMessage(server, chat, sender, { photoUrl: (await aPhoto(server, sender)).url });
}

const aboutAnotherItem = ({ lister, borrower }) => aConversation(server, { lister, borrower });

test("a fourth message before any reply is refused", async () => {
  const chat = await aConversation(server);
  await sendTexts(3, chat, chat.borrower);

  await expect(aMessage(server, chat, chat.borrower)).rejects.toThrow("once they reply");
});

test("asking about another of the lister's items gives no more messages", async () => {
  const chat = await aConversation(server);
  await sendTexts(3, chat, chat.borrower);

  const second = await aboutAnotherItem(chat);

  await expect(aMessage(server, second, chat.borrower)).rejects.toThrow("once they reply");
});

test("messages to one lister don't count against another", async () => {
  const chat = await aConversation(server);
  await sendTexts(3, chat, chat.borrower);

  const withAnother = await aConversation(server, { borrower: chat.borrower });

  expect(await aMessage(server, withAnother, chat.borrower)).toMatchObject({ position: 1 });
});

test("of eight first messages sent at once about two items, three are stored", async () => {
  const chat = await aConversation(server);
  const chats = [chat, await aboutAnotherItem(chat)];

  const outcomes = await Promise.allSettled(
    Array.from({ length: 8 }, (_, index) => aMessage(server, chats[index % 2], chat.borrower)),
  );

  const refusals = outcomes.flatMap((outcome) => outcome.reason?.code ?? []);
  expect(refusals).toEqual(Array(5).fill("forbidden"));
});

test("resending the third message isn't taken for a fourth", async () => {
  const chat = await aConversation(server);
  await sendTexts(2, chat, chat.borrower);
  const third = await aMessage(server, chat, chat.borrower, { clientId: "third" });

  expect(await aMessage(server, chat, chat.borrower, { clientId: "third" })).toEqual(third);
});

test("the conversation says how many first messages are left", async () => {
  const chat = await aConversation(server);
  await sendTexts(1, chat, chat.borrower);

  const { body } = await server.as(chat.borrower).get(`/conversations/${chat.id}`);

  expect(body.firstMessagesLeft).toBe(2);
});

test("a photo before any reply is refused", async () => {
  const chat = await aConversation(server);

  await expect(sendPhoto(chat, chat.borrower)).rejects.toThrow("You can send photos once");
});

test("a reply lifts the limits", async () => {
  const chat = await anAnsweredConversation(server);
  await sendTexts(3, chat, chat.borrower);

  expect(await sendPhoto(chat, chat.borrower)).toMatchObject({ position: 6 });
});

test("a reply about one item lifts the limits for the next", async () => {
  const second = await aboutAnotherItem(await anAnsweredConversation(server));

  expect(await sendPhoto(second, second.borrower)).toMatchObject({ position: 1 });
});

test("an accepted booking lifts the limits", async () => {
  const chat = await aConversation(server, await aBooking(server, { state: "accepted" }));
  await sendTexts(3, chat, chat.borrower);

  expect(await sendPhoto(chat, chat.borrower)).toMatchObject({ position: 4 });
});

test("cancelling an accepted booking doesn't bring the limits back", async () => {
  const booking = await aBooking(server, { state: "accepted" });
  const chat = await aConversation(server, booking);
  await sendTexts(3, chat, chat.borrower);

  await server.as(chat.borrower).post(`/bookings/${booking.id}/cancel`).expect(200);

  expect(await aMessage(server, chat, chat.borrower)).toMatchObject({ position: 4 });
});

test("a lister who writes first about a request has the same limits", async () => {
  const chat = await aConversation(server, await aBooking(server, { state: "requested" }));
  await sendTexts(3, chat, chat.lister);

  await expect(aMessage(server, chat, chat.lister)).rejects.toThrow("once they reply");
});
