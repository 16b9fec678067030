import { messageSchema } from "@outlend/shared/contracts/messages";
import sharp from "sharp";
import { anAnsweredConversation } from "../builders/messages";
import { aPhoto, aSidewaysJpegWithGps } from "../builders/photos";
import { aStudent } from "../builders/students";
import { socketOf } from "../support/sockets";
import { serverForEachTest, startServer } from "../support/testServer";

const server = serverForEachTest();

async function aChat() {
  const chat = await anAnsweredConversation(server);
  const socket = await socketOf(server, chat.borrower);
  const say = (message) => socket.ask("message:send", { conversationId: chat.id, ...message });
  async function storedBodies() {
    const { body } = await server
      .as(chat.lister)
      .get(`/conversations/${chat.id}/messages?after=${chat.reply.id}`);
    return body.results.map((message) => message.body);
  }
  return { ...chat, socket, say, storedBodies };
}

test("a message is echoed to its sender and reaches the other person", async () => {
  const { say, borrower, lister } = await aChat();
  const theirs = await socketOf(server, lister);

  const echo = await say({ body: "  Friday after class? ", clientId: "one" });

  expect(messageSchema.strict().parse(echo.data)).toMatchObject({
    senderId: borrower.id,
    body: "Friday after class?",
    clientId: "one",
  });
  expect(await theirs.next()).toEqual({ type: "message:new", data: echo.data });
});

test("a message sent to one server reaches a socket on another", async () => {
  const { say, lister } = await aChat();
  const second = await startServer(server.environment);
  const theirs = await socketOf(second, lister);

  await say({ body: "See you at 4" });
  const frame = await theirs.next();
  await second.stop();

  expect(frame).toMatchObject({ type: "message:new", data: { body: "See you at 4" } });
});

test("fifteen messages in the same instant arrive and are kept in the order sent", async () => {
  const { id, socket, lister, storedBodies } = await aChat();
  const theirs = await socketOf(server, lister);
  const bodies = Array.from({ length: 15 }, (_, index) => `Thought ${index}`);

  for (const body of bodies) socket.send("message:send", { conversationId: id, body });

  expect((await theirs.take(15)).map((frame) => frame.data.body)).toEqual(bodies);
  expect(await storedBodies()).toEqual(bodies);
});

test("a resend is echoed again but stored once", async () => {
  const { say, storedBodies } = await aChat();

  const first = await say({ body: "Still free?", clientId: "one" });
  const again = await say({ body: "Still free?", clientId: "one" });

  expect(again).toEqual(first);
  expect(await storedBodies()).toEqual(["Still free?"]);
});

test("the longest message gets through, however many bytes it takes", async () => {
  const { say } = await aChat();
  const body = "語".repeat(2000);

  expect((await say({ body })).data.body).toBe(body);
});

test.each([
  ["call me 0400…", true],
  ["size 10, 10-12 June, $22.50", false],
])("%j is stored with flagged = %s", async (body, flagged) => {
  const { say } = await aChat();

  expect((await say({ body })).data).toMatchObject({ body, flagged });
});

test.each([
  ["only spaces", "  \n", "Write a message or add a photo."],
  ["2,001 characters", "a".repeat(2001), "Keep it to 2000 characters."],
  ["a NUL", "a\0b", "That has a character we can't save."],
])("a message with %s is refused by its clientId", async (_kind, body, message) => {
  const { say } = await aChat();

  const frame = await say({ body, clientId: "one" });

  expect(frame).toMatchObject({ type: "error", data: { message, clientId: "one" } });
});

test("a stranger can't write in a conversation", async () => {
  const { id } = await aChat();
  const stranger = await socketOf(server, await aStudent(server));

  const { data } = await stranger.ask("message:send", { conversationId: id, body: "Hi" });

  expect(data.code).toBe("not_found");
});

test("an unverified student can't write", async () => {
  const { say } = await aChat();
  await server.db.updateTable("users").set({ verification: "none" }).execute();

  expect((await say({ body: "Hi" })).data.code).toBe("unverified");
});

test("the database refuses to change what a message says", async () => {
  await aChat();

  const edit = server.db.updateTable("messages").set({ body: "Never said" }).execute();

  await expect(edit).rejects.toThrow("cannot be edited");
});

describe("photos", () => {
  test("a sideways photo with GPS reaches the other person upright and without it", async () => {
    const { say, borrower, lister } = await aChat();
    const theirs = await socketOf(server, lister);
    const upload = await server
      .as(borrower)
      .post("/photos")
      .attach("photo", await aSidewaysJpegWithGps(), "photo.jpg");

    await say({ photoUrl: upload.body.url });
    const file = await server.visitor.get((await theirs.next()).data.photoUrl).expect(200);

    const { width, height, exif } = await sharp(file.body).metadata();
    expect({ width, height, exif }).toEqual({ width: 60, height: 80, exif: undefined });
  });

  test("a chat photo doesn't open without the pass that participants get", async () => {
    const { say, borrower } = await aChat();

    const { data } = await say({ photoUrl: (await aPhoto(server, borrower)).url });

    await server.visitor.get(data.photoUrl.split("?")[0]).expect(404);
  });

  test("someone else's photo is refused", async () => {
    const { say, lister } = await aChat();

    const { data } = await say({ photoUrl: (await aPhoto(server, lister)).url });

    expect(data.fields).toEqual({ photoUrl: "Use only photos that you uploaded." });
  });

  test("a photo from another site is refused", async () => {
    const { say } = await aChat();

    const { data } = await say({ photoUrl: "https://photos.example/dress.jpg" });

    expect(data.fields.photoUrl).toMatch("Upload the photo first");
  });
});
