import { once } from "node:events";
import type { Server, ServerResponse } from "node:http";

/** Enough for the slowest call, a face match, and less than the process has to stop in. */
const GRACE_MS = 22_000;

function makeLastOnItsConnection(response: ServerResponse): void {
  if (!response.headersSent) response.setHeader("Connection", "close");
}

/**
 * Gives the function that answers the requests in hand and then hangs up on everyone. By itself,
 * `server.close()` would wait for connections that are kept alive, or that never send anything.
 */
export function prepareToCloseGently(server: Server): () => Promise<void> {
  const inHand = new Set<ServerResponse>();

  function hangUpIfDone(): void {
    if (!server.listening && inHand.size === 0) server.closeAllConnections();
  }

  server.prependListener("request", (_request, response) => {
    if (!server.listening) makeLastOnItsConnection(response);
    inHand.add(response);
    response.on("close", () => {
      inHand.delete(response);
      hangUpIfDone();
    });
  });

  return async () => {
    const closed = once(server.close(), "close");
    const grace = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    inHand.forEach(makeLastOnItsConnection);
    hangUpIfDone();
    await closed;
    clearTimeout(grace);
  };
}
