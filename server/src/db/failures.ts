import { DatabaseError } from "pg";

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraint;
}

// Connection exceptions, too many connections, shut-downs, and the socket errors beneath them.
const OUTAGE_CODE = /^(08|53300|57P0|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg gives these no code.
const OUTAGE_MESSAGE = /Connection terminated|trying to connect|is not queryable/;

export function isOutage(error: { code?: unknown; message: string }): boolean {
  return OUTAGE_CODE.test(String(error.code)) || OUTAGE_MESSAGE.test(error.message);
}
