import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp } from "./app";
import type { Context } from "./context";
import { attachSockets } from "./realtime/attachSockets";

export interface Listener {
  port: number;
  /** Takes no new requests, and finishes those in hand. */
  stop(): Promise<void>;
}

/** Serves the API and the socket on the port in the settings. */
export async function listen(
  context: Context,
  app: RequestListener = createApp(context),
): Promise<Listener> {
  const server = createServer(app);
  await once(server.listen(context.settings.PORT), "listening");
  const closeSockets = attachSockets(context, server);
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([once(server.close(), "close"), closeSockets()]);
    },
  };
}
