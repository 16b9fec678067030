import { ERROR_STATUSES } from "@outlend/shared/contracts/errors";
import { SOCKET_PATH } from "@outlend/shared/contracts/socket";
import { STATUS_CODES, type IncomingMessage, type Server } from "node:http";
import type { Duplex } from "node:stream";
import { WebSocketServer } from "ws";
import type { Context } from "../context";
import { identifyStudent, requireActive } from "../models/auth/identifyStudent";
import { notFound, Refusal } from "../refusal";
import { toRefusal } from "../toRefusal";
import { Connection } from "./Connection";
import { Connections } from "./Connections";
import { forwardBroadcasts } from "./forwardBroadcasts";

/** Room for the longest message, with every character escaped. */
export const MAX_FRAME_BYTES = 32_768;
export const MAX_SOCKETS_PER_USER = 20;
export const HEARTBEAT_MS = 30_000;

function refuseUpgrade(stream: Duplex, { code }: Refusal): void {
  const status = ERROR_STATUSES[code];
  const answer = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  stream.end(answer, () => stream.destroy());
}

/** Serves the socket beside the API. Gives the function that closes every socket. */
export function attachSockets(context: Context, server: Server): () => Promise<void> {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const connections = new Connections();
  forwardBroadcasts(context, connections);

  async function admit(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    const [path, query] = String(request.url).split("?");
    if (path !== SOCKET_PATH) throw notFound("address");

    const token = new URLSearchParams(query).get("token") ?? "";
    const { id } = requireActive(await identifyStudent(context, token));
    if (connections.of([id]).length >= MAX_SOCKETS_PER_USER) {
      throw new Refusal("too_many_requests", "Outlend is open in too many places.");
    }
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const connection = new Connection(context, socket, token);
      connections.add(id, connection);
      socket.on("close", () => connections.remove(id, connection));
    });
  }

  server.on("upgrade", (request, stream, head) => {
    // Node no longer listens to an upgraded stream, and a phone may hang up while it is checked.
    stream.on("error", () => stream.destroy());
    admit(request, stream, head).catch((error) => {
      refuseUpgrade(stream, toRefusal(error, context.logger));
    });
  });

  const heartbeat = setInterval(() => {
    for (const connection of connections.all()) connection.checkPulse();
  }, HEARTBEAT_MS);

  return async () => {
    clearInterval(heartbeat);
    sockets.close();
    await Promise.all(connections.all().map((connection) => connection.end()));
  };
}
