import { DatabaseError } from "pg";

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraint;
}

// Lost connections, a want of resources, time-outs and shut-downs, a fail-over, and a deadlock.
const POSTGRES_OUTAGE = /^(08|53|57|25P03|25006|40P01)/;
const NETWORK_OUTAGE = /^(ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|ABORT_ERR)/;
// pg and the S3 client give these no code.
const OUTAGE_MESSAGE = /Connection terminated|trying to connect|is not queryable|Retryable HTTP/;

/** Whether the same call may well work in a moment. */
export function isOutage(error: { code?: unknown; message: string }): boolean {
  const code = String(error.code);
  return (
    POSTGRES_OUTAGE.test(code) || NETWORK_OUTAGE.test(code) || OUTAGE_MESSAGE.test(error.message)
  );
}
