import type { Logger } from "pino";
import type { Context, Services } from "./context";
import { openDatabase, openPool, type Database } from "./db/connection";
import { createCampusDirectory } from "./models/campuses/campusDirectory";
import { listenForBroadcasts } from "./realtime/broadcasts";
import type { Settings } from "./settings";

/** Connects to PostgreSQL, for an entry point. Some services need the database themselves. */
export async function openContext(
  settings: Settings,
  logger: Logger,
  createServices: (db: Database) => Services | Promise<Services>,
): Promise<Context> {
  const { DATABASE_URL: url, DATABASE_TIMEOUT_MS: timeoutMs } = settings;
  const broadcasts = await listenForBroadcasts(url, timeoutMs, logger);
  const pool = openPool(url, settings.DATABASE_POOL_SIZE, logger, timeoutMs);
  const db = openDatabase(pool, logger);
  const campusDirectory = createCampusDirectory(db, broadcasts);
  return { db, broadcasts, campusDirectory, settings, logger, ...(await createServices(db)) };
}

export async function closeContext({ db, broadcasts, payments, faces }: Context): Promise<void> {
  await broadcasts.close();
  await payments.close?.();
  await faces.close?.();
  await db.destroy();
}
