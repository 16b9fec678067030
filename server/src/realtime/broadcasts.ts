import { sql } from "kysely";
import { EventEmitter } from "node:events";
import { Client } from "pg";
import type { Logger } from "pino";
import type { z } from "zod";
import type { Database } from "../db/connection";
import { CONNECT_TIMEOUT_MS, giveUpAfter } from "../db/timeouts";

const CHANNEL = "outlend";
const RECONNECT_MS = 1000;

/** Something that every server process hears of. PostgreSQL allows 8 kB, so send ids. */
export interface Topic<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
}

export interface Broadcasts {
  on<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => void | Promise<void>): void;
  /** Called after a lost connection is back. Whatever was broadcast meanwhile was missed. */
  onReconnect(listener: () => void): void;
  close(): Promise<void>;
}

/** Inside a transaction, it goes out only if the transaction commits. */
export async function broadcast<Payload>(
  db: Database,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify([topic.name, payload])})`.execute(db);
}

export async function listenForBroadcasts(
  url: string,
  timeoutMs: number,
  logger: Logger,
): Promise<Broadcasts> {
  const topics = new EventEmitter();
  const reconnectListeners: (() => void)[] = [];
  let client: Client;
  let retry: NodeJS.Timeout | undefined;
  let pulse: NodeJS.Timeout | undefined;
  let open = false;

  /** Repeats itself, since a connection that never spoke wouldn't find out that it was dead. */
  async function listen(): Promise<void> {
    await client.query(`listen ${CHANNEL}`);
    pulse = setTimeout(() => listen().catch(() => client.end()), timeoutMs / 2);
  }

  async function connect(): Promise<void> {
    client = new Client({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      ...giveUpAfter(timeoutMs),
    });
    client.on("error", (err) => logger.warn({ err }, "The broadcast connection dropped"));
    client.on("end", () => {
      clearTimeout(pulse);
      if (open) retry = setTimeout(reconnect, RECONNECT_MS);
    });
    client.on("notification", (notification) => {
      const [name, payload] = JSON.parse(notification.payload ?? "[]");
      topics.emit(name, payload);
    });
    await client.connect();
    await listen();
  }

  async function reconnect(): Promise<void> {
    try {
      await connect();
      reconnectListeners.forEach((listener) => listener());
    } catch (err) {
      // A failed connection also ends, which schedules the next try.
      logger.warn({ err }, "The broadcast connection is still down");
    }
  }

  await connect();
  open = true;

  return {
    on(topic, listener) {
      topics.on(topic.name, async (payload: unknown) => {
        try {
          await listener(topic.payload.parse(payload));
        } catch (err) {
          logger.error({ err, topic: topic.name }, "A broadcast listener failed");
        }
      });
    },
    onReconnect(listener) {
      reconnectListeners.push(listener);
    },
    async close() {
      open = false;
      clearTimeout(retry);
      clearTimeout(pulse);
      await client.end();
    },
  };
}
