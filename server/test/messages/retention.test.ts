import { readdirSync } from "node:fs";
import { aBooking } from "../builders/bookings";
import { aMessage, anAnsweredConversation } from "../builders/messages";
import { aPhoto } from "../builders/photos";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const TWO_YEARS_ON = "2037-06-01T00:00:01Z";

/** Gives the messages that are left. */
async function purgeAt(moment) {
  server.clock.set(moment);
  await runScheduledTask(server, "purge_old_messages");
  return server.db.selectFrom("messages").select("body").execute();
}

const filesOf = ({ id }) =>
  readdirSync(server.settings.PHOTO_FOLDER).filter((name) => name.startsWith(id));

async function aChatWithPhoto() {
  const chat = await anAnsweredConversation(server);
  const photo = await aPhoto(server, chat.lister);
  await aMessage(server, chat, chat.lister, { photoUrl: photo.url });
  return { chat, photo };
}

test("messages stay until they are two years old", async () => {
  await anAnsweredConversation(server);

  expect(await purgeAt("2037-05-31T23:59:59Z")).toHaveLength(2);
});

test("older messages go, and later ones in the same thread stay", async () => {
  const chat = await anAnsweredConversation(server);
  server.clock.set("2036-06-01");
  await aMessage(server, chat, chat.borrower, { body: "Me again" });

  expect(await purgeAt(TWO_YEARS_ON)).toEqual([{ body: "Me again" }]);
});

test("an emptied conversation leaves the list", async () => {
  const { borrower } = await anAnsweredConversation(server);

  await purgeAt(TWO_YEARS_ON);

  expect((await server.as(borrower).get("/conversations")).body.results).toEqual([]);
});

test("a purged message's photo is erased", async () => {
  const { photo } = await aChatWithPhoto();

  await purgeAt(TWO_YEARS_ON);

  expect(filesOf(photo)).toEqual([]);
});

test("a photo that a later message also shows is kept", async () => {
  const { chat, photo } = await aChatWithPhoto();
  server.clock.set("2036-06-01");
  await aMessage(server, chat, chat.lister, { photoUrl: photo.url });

  await purgeAt(TWO_YEARS_ON);

  expect(filesOf(photo)).toHaveLength(2);
});

test.each([
  ["open", 2],
  ["resolved", 0],
])("with a report that is %s, %i of two old messages are kept", async (status, kept) => {
  const { borrower, lister, reply } = await anAnsweredConversation(server);
  const report = { reporterId: borrower.id, targetUserId: lister.id, messageId: reply.id };
  await server.db
    .insertInto("reports")
    .values({ ...report, status, reason: "other", createdAt: server.clock.now() })
    .execute();

  expect(await purgeAt(TWO_YEARS_ON)).toHaveLength(kept);
});

test("the thread of a disputed booking is kept", async () => {
  await anAnsweredConversation(server, await aBooking(server, { state: "disputed" }));

  expect(await purgeAt(TWO_YEARS_ON)).toHaveLength(2);
});

test("a thread with a flag that no moderator has resolved is kept", async () => {
  const chat = await anAnsweredConversation(server);
  await aMessage(server, chat, chat.borrower, { body: "Text me on 0491 570 156" });

  expect(await purgeAt(TWO_YEARS_ON)).toHaveLength(3);
});
