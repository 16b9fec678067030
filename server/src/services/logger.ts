import { pino, type DestinationStream, type Logger } from "pino";

/** Libraries hang request bodies and table rows on their errors, so only these parts are logged. */
export function describeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
