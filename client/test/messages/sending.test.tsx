import { authEndpoints } from "@outlend/shared/contracts/auth";
import { conversationEndpoints as endpoints } from "@outlend/shared/contracts/messages";
import { photoEndpoints } from "@outlend/shared/contracts/photos";
import { CLOSE_CODES } from "@outlend/shared/contracts/socket";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { act, screen, waitFor } from "@testing-library/react-native";
import { useSignInStore } from "@/stores/signIn";
import { anAccount } from "../server/accounts";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { aMessage } from "../server/messages";
import { aPhoto } from "../server/photos";
import { aPage } from "../server/stores";
import { endApp } from "../support/endApp";
import { findButton, pressButton } from "../support/forms";
import { sendFrame } from "../support/socket";
import * as thread from "./thread";

const { bubbles, composer, cutSocket, openThread, pressSend, type } = thread;
const server = memoryServerForEachTest();

/** Sends a message, which the server has received and not yet answered. */
async function aMessageOnItsWay() {
  const { sent } = await openThread(server);
  await thread.send(" Friday after class? ");
  await waitFor(() => expect(sent("message:send")).toHaveLength(1));
  return { sent, frame: sent("message:send")[0] };
}

async function aRefusedMessage() {
  const { sent, frame } = await aMessageOnItsWay();
  const refusal = { code: "unavailable", message: "Try again shortly.", clientId: frame.clientId };
  await sendFrame(server, "error", refusal);
  await screen.findByText("Not sent. Try again shortly.");
  return { sent, frame };
}

async function attachPhoto() {
  await pressButton("Add a photo");
  await pressButton(/^Choose/);
  await screen.findByLabelText("Photo to send");
}

test("a message shows at once as sending, and the composer empties", async () => {
  await aMessageOnItsWay();

  expect(bubbles()).toEqual(["You: Friday after class?"]);
  expect(screen.getByText("Sending…")).toBeOnTheScreen();
  expect(await composer()).toHaveDisplayValue("");
});

test("the server's echo takes the sending message's place", async () => {
  const { frame } = await aMessageOnItsWay();

  await sendFrame(server, "message:new", thread.myMessage(frame));

  await screen.findByText(/· Sent$/);
  expect(bubbles()).toEqual(["You: Friday after class?"]);
});

test("a refused message can be sent again", async () => {
  const { sent, frame } = await aRefusedMessage();

  await pressButton("Try again");

  await waitFor(() => expect(sent("message:send")).toEqual([frame, frame]));
});

test("a refused message is discarded only after asking", async () => {
  await aRefusedMessage();

  await pressButton("Discard");
  await pressButton("Discard message");

  await waitFor(() => expect(bubbles()).toEqual([]));
});

test("text that is too long is kept, and says by how much", async () => {
  await openThread(server);

  await type("a".repeat(2005));

  expect(await screen.findByText("That's 5 characters too long.")).toBeOnTheScreen();
  expect(await findButton("Send")).toBeDisabled();
});

test("a meeting-place chip writes a suggestion to edit and send", async () => {
  await openThread(server);

  await pressButton("Campus library");

  expect(await composer()).toHaveDisplayValue("Can we meet at Campus library, UNSW Kensington?");
});

test("a photo is uploaded, then sent by its link", async () => {
  const photo = aPhoto();
  server.on(photoEndpoints.upload, photo);
  const { sent } = await openThread(server);
  await attachPhoto();

  await pressSend();

  await waitFor(() => expect(sent("message:send")).toMatchObject([{ photoUrl: photo.url }]));
});

test("a failed upload keeps the photo and its caption in the composer", async () => {
  server.on(photoEndpoints.upload, refuse("unavailable", "Try again shortly."));
  await openThread(server);
  await attachPhoto();

  await thread.send("The hem");

  await screen.findByText("Try again shortly.");
  expect(screen.getByLabelText("Photo to send")).toBeOnTheScreen();
  expect(await composer()).toHaveDisplayValue("The hem");
});

describe("drops and restarts", () => {
  test("while the socket is down, Send is disabled and typed text stays", async () => {
    await openThread(server);
    await type("Half a thought");

    await cutSocket(server);

    expect(await findButton("Send")).toBeDisabled();
    expect(await composer()).toHaveDisplayValue("Half a thought");
  });

  test("a message that a drop left unanswered is sent again with the same clientId", async () => {
    const { sent, frame } = await aMessageOnItsWay();

    const mend = await cutSocket(server);
    mend();

    await waitFor(() => expect(sent("message:send")).toEqual([frame, frame]));
  });

  test("a message written while the token is renewed goes out on the new socket", async () => {
    const { sent } = await openThread(server);
    await type("Still there?");
    let finishRenewing;
    server.on(accountEndpoints.get, () => new Promise((resolve) => (finishRenewing = resolve)));
    for (const socket of server.sockets.clients) socket.close(CLOSE_CODES.unauthenticated);
    await waitFor(() => expect(finishRenewing).toBeDefined());

    await pressSend();
    finishRenewing(anAccount());

    await waitFor(() => expect(sent("message:send")).toMatchObject([{ body: "Still there?" }]));
  });

  test("an unanswered message is sent again after a restart", async () => {
    const { frame } = await aMessageOnItsWay();

    await endApp();
    const { sent } = await openThread(server);

    await waitFor(() => expect(sent("message:send")).toContainEqual(frame));
  });

  test("typed text survives a restart", async () => {
    await openThread(server);
    await type("Half a thought");

    await endApp();
    await openThread(server);

    expect(await composer()).toHaveDisplayValue("Half a thought");
  });

  test("typed text doesn't outlive a sign-out", async () => {
    await openThread(server);
    await type("Half a thought");

    await act(async () => useSignInStore.getState().setTokens(null));
    await endApp();
    await openThread(server);

    expect(await composer()).toHaveDisplayValue("");
  });

  test("three messages missed while the token expired each show once, in order", async () => {
    const [seen, ...missed] = ["Hi", "One", "Two", "Three"].map((body, index) =>
      aMessage({ body, position: index + 1 }),
    );
    await openThread(server, { messages: [seen] });
    await cutSocket(server);

    server.on(authEndpoints.refresh, { accessToken: "renewed", refreshToken: "next" });
    server.on(accountEndpoints.get, ({ headers }) =>
      headers.authorization === "Bearer renewed" ? anAccount() : refuse("unauthenticated"),
    );
    server.on(endpoints.messages, ({ query }) =>
      query.after === seen.id ? aPage(...missed) : aPage(),
    );
    server.sockets.shouldHandle.mockImplementation(({ url }) => url === "/ws?token=renewed");
    await sendFrame(server, "message:new", missed[2]);

    await waitFor(() =>
      expect(bubbles()).toEqual(["Zoe K.: Hi", "Zoe K.: One", "Zoe K.: Two", "Zoe K.: Three"]),
    );
  });
});
