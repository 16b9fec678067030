import { waitFor } from "@testing-library/react-native";

const openSockets = (server) =>
  [...server.sockets.clients].filter((socket) => socket.readyState === socket.OPEN);

/** Sends the app a frame from the in-memory server, once the app has connected. */
export async function sendFrame(server, type, data) {
  await waitFor(() => expect(openSockets(server).length).toBeGreaterThan(0));
  for (const socket of openSockets(server)) socket.send(JSON.stringify({ type, data }));
}
