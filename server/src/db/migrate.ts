import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import type { Logger } from "pino";
import { workerLogger } from "../jobs/workerLogger";
import { MIGRATIONS_FOLDER } from "../paths";

/** Brings Outlend's tables and the job queue's up to date. Gives the names of what it applied. */
export async function migrate(databaseUrl: string, logger: Logger): Promise<string[]> {
  await runMigrations({ connectionString: databaseUrl, logger: workerLogger(logger) });
  const applied = await runner({
    databaseUrl,
    dir: MIGRATIONS_FOLDER,
    direction: "up",
    migrationsTable: "migrations",
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
  return applied.map((migration) => migration.name);
}
