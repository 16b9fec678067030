import type { Express } from "express";
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp } from "./app";
import { prepareToCloseGently } from "./closeGently";
import type { Context } from "./context";
import { messageClassesFor } from "./messageClasses";
import { attachSockets } from "./realtime/attachSockets";

/** Longer than proxies keep theirs, or one could send a request just as we hang up. */
const KEEP_ALIVE_MS = 125_000;

/** Lets an entry point answer some requests ahead of the API. */
export type Wrapper = (app: Express) => RequestListener;

export interface Listener {
  port: number;
  /** Takes no new requests, and finishes those in hand. */
  stop(): Promise<void>;
}

/** Serves the API and the socket on the port in the settings. */
export async function listen(context: Context, wrap: Wrapper = (app) => app): Promise<Listener> {
  const { PORT: port, LISTEN_ADDRESS: host } = context.settings;
  const app = createApp(context);
  const options = { keepAliveTimeout: KEEP_ALIVE_MS, ...messageClassesFor(app) };
  const server = createServer(options, wrap(app));
  const closeServer = prepareToCloseGently(server);
  await once(server.listen({ port, host }), "listening");
  const closeSockets = attachSockets(context, server);
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([closeServer(), closeSockets()]);
    },
  };
}
