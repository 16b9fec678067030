import type { Logger } from "pino";
import { openDatabase, openPool, type Database } from "./connection";

/** Connects for the length of one command. */
export async function withDatabase<Result>(
  url: string,
  logger: Logger,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = openDatabase(openPool(url, 1, logger), logger);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
