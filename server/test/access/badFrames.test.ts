import { clientFrameSchema } from "@outlend/shared/contracts/socket";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { anAnsweredConversation } from "../builders/messages";
import { aPhoto } from "../builders/photos";
import { runDueJobs } from "../support/runJobs";
import { socketOf } from "../support/sockets";
import { serverForEachTest } from "../support/testServer";
import { mutate, mutationsOf, pathsIn, SEED } from "./mutations";

const server = serverForEachTest();

const VALID_DATA = {
  "message:send": ({ conversationId, photoUrl }) => ({
    conversationId,
    body: "Is it lined?",
    photoUrl,
    clientId: randomUUID(),
  }),
  "message:read": ({ conversationId }) => ({ conversationId, position: 1 }),
  ping: () => null,
};

async function anOpenChat() {
  const { id: conversationId, borrower } = await anAnsweredConversation(server);
  const { url: photoUrl } = await aPhoto(server, borrower);
  const socket = await socketOf(server, borrower);

  /** Frames are handled in order, so a pong says that the one before it has been. */
  async function deliver(bytes) {
    server.clock.advance(1000);
    socket.raw.send(bytes);
    socket.send("ping");
    while ((await socket.next()).type !== "pong");
  }
  return { conversationId, photoUrl, deliver };
}

const FRAME_TYPES = clientFrameSchema.options.map((frame) => frame.shape.type.value);

test.each(FRAME_TYPES)("a %s frame with any input leaves the socket working", async (type) => {
  const chat = await anOpenChat();
  const valid = () => ({ frame: { type, data: VALID_DATA[type](chat) } });
  const passesContract = ({ frame }) => clientFrameSchema.safeParse(frame).success;

  for (const changes of mutationsOf(valid(), pathsIn(valid().frame, "frame"), passesContract)) {
    await chat.deliver(JSON.stringify(mutate(valid(), changes).frame) ?? "");
  }
  await runDueJobs(server);

  expect(server.loggedErrors()).toEqual([]);
});

test("frames of random bytes leave the socket working", async () => {
  const chat = await anOpenChat();

  for (const bytes of fc.sample(fc.uint8Array(), { seed: SEED, numRuns: 50 })) {
    await chat.deliver(bytes);
  }

  expect(server.loggedErrors()).toEqual([]);
});
