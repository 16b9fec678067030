import { randomUUID } from "node:crypto";
import { on, once } from "node:events";
import { WebSocket } from "ws";
import { z } from "zod";
import { broadcast } from "../../src/realtime/broadcasts";

/** Waits out the broadcasts of a test's set-up, so that they don't reach a socket opened after it. */
async function hearEarlierBroadcasts({ db, broadcasts }) {
  const marker = { name: randomUUID(), payload: z.null() };
  const heard = new Promise((resolve) => broadcasts.on(marker, resolve));
  await broadcast(db, marker, null);
  await heard;
}

/** Rejects, naming the HTTP status, when the server turns the socket away. */
export async function openSocket(server, token, options = {}) {
  await hearEarlierBroadcasts(server);
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws?token=${token}`, options);
  const frames = on(socket, "message");
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  /** The next frame that the server sends. */
  const next = async () => JSON.parse((await frames.next()).value[0]);
  const send = (type, data) => socket.send(JSON.stringify({ type, data }));

  return {
    raw: socket,
    /** Resolves to the close code. */
    closed,
    next,
    send,
    take: (count) => Promise.all(Array.from({ length: count }, next)),
    /** Sends a frame, and gives the next one that comes back. */
    ask(type, data) {
      send(type, data);
      return next();
    },
  };
}

export const socketOf = (server, student) => openSocket(server, server.tokenFor(student));
