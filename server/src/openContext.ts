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
  const broadcasts = await listenForBroadcasts(settings.DATABASE_URL, logger);
  const pool = openPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  const db = openDatabase(pool, logger);
  const campusDirectory = createCampusDirectory(db, broadcasts);
  return { db, broadcasts, campusDirectory, settings, logger, ...(await createServices(db)) };
}

export async function closeContext({ db, broadcasts, payments }: Context): Promise<void> {
  await broadcasts.close();
  await payments.close?.();
  await db.destroy();
}
