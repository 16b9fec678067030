import { conversationEndpoints } from "@outlend/shared/contracts/messages";
import { clientFrameSchema } from "@outlend/shared/contracts/socket";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { MY_ID } from "../server/accounts";
import { aConversation, aMessage, CONVERSATION_ID } from "../server/messages";
import { aPage } from "../server/stores";
import { fillIn } from "../support/forms";

export const THREAD_LINK = `/conversation/${CONVERSATION_ID}`;

export const myMessage = (overrides) => aMessage({ senderId: MY_ID, ...overrides });

export const composer = () => screen.findByLabelText("Message");
export const type = (text) => fillIn({ Message: text });

export async function pressSend() {
  await waitFor(() => expect(screen.getByLabelText("Send")).toBeEnabled());
  await userEvent.press(screen.getByLabelText("Send"));
}

export async function send(text) {
  await type(text);
  await pressSend();
}

/** The bubbles as a screen reader names them, from top to bottom. */
export const bubbles = () =>
  screen
    .queryAllByLabelText(/^(You|Zoe K\.): /)
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);

/** Collects what the app sends. Gives a function from a frame's type to the data sent with it. */
function recordFrames(server) {
  const frames = [];
  server.sockets.on("connection", (socket) => {
    socket.on("message", (bytes) => frames.push(clientFrameSchema.parse(JSON.parse(bytes))));
  });
  return (wanted) => frames.filter((frame) => frame.type === wanted).map((frame) => frame.data);
}

export function serveMessages(server, messages) {
  server.on(conversationEndpoints.messages, ({ query }) =>
    query.after ? aPage() : aPage(...messages),
  );
}

/** Opens the thread, and waits until it is loaded and connected. */
export async function openThread(server, { messages = [], ...conversation } = {}) {
  server.on(conversationEndpoints.get, aConversation(conversation));
  serveMessages(server, messages);
  const sent = recordFrames(server);
  const app = await server.open(THREAD_LINK);
  await screen.findByLabelText("Report or block");
  await waitFor(() => {
    expect(screen.queryByLabelText("Loading")).not.toBeOnTheScreen();
    expect(screen.queryByText(/^Connecting/)).not.toBeOnTheScreen();
  });
  return { ...app, sent };
}

/** Cuts the socket and turns new ones away. Gives the function that lets them in again. */
export async function cutSocket(server) {
  const refusing = jest.spyOn(server.sockets, "shouldHandle").mockReturnValue(false);
  for (const socket of server.sockets.clients) socket.terminate();
  await screen.findByText(/^Connecting/);
  return () => refusing.mockRestore();
}
