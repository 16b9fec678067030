import { Socket } from "node:net";
import type { ClientConfig } from "pg";

export const CONNECT_TIMEOUT_MS = 5000;
/** Time for PostgreSQL's own word that it gave up to arrive, which spares the connection. */
const GRACE_MS = 1000;

/**
 * PostgreSQL gives up on a slow statement or a forgotten transaction, and we hang up on a PostgreSQL
 * that says nothing. pg's own `query_timeout` would hand the stuck connection to the next caller.
 */
export function giveUpAfter(timeoutMs: number): ClientConfig {
  return {
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(timeoutMs + GRACE_MS, () => {
        socket.destroy(new Error("Connection terminated, because PostgreSQL went silent"));
      });
    },
  };
}
