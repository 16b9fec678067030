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

test("a fourth message before any reply is refused", async () => {
  const chat = await aConversation(server);
  await sendTexts(3, chat, chat.borrower);

  await expect(aMessage(server, chat, chat.borrower)).rejects.toThrow("once they reply");
});

test("of eight first messages sent at once, three are stored", async () => {
  const chat = await aConversation(server);

  const outcomes = await Promise.allSettled(
    Array.from({ length: 8 }, () => aMessage(server, chat, chat.borrower)),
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

test("an accepted booking lifts the limits", async () => {
  const chat = await aConversation(server, await aBooking(server, { state: "accepted" }));
  await sendTexts(3, chat, chat.borrower);

  expect(await sendPhoto(chat, chat.borrower)).toMatchObject({ position: 4 });
});

test("a lister who writes first about a request has the same limits", async () => {
  const chat = await aConversation(server, await aBooking(server, { state: "requested" }));
  await sendTexts(3, chat, chat.lister);

  await expect(aMessage(server, chat, chat.lister)).rejects.toThrow("once they reply");
});
