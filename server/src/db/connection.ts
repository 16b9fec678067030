import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import type { Logger } from "pino";
import type { DB } from "./tables.generated";
import { CONNECT_TIMEOUT_MS, giveUpAfter } from "./timeouts";

export type Database = Kysely<DB>;

const MAX_IDLE_MS = 10_000;

/** Without `timeoutMs`, a statement may take as long as it needs. */
export function openPool(url: string, size: number, logger: Logger, timeoutMs?: number): Pool {
  const parsers = new TypeOverrides();
  // pg would turn a calendar day into local midnight, which moves the day.
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  parsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // An idle connection is closed before its silence could be taken for a fault.
    idleTimeoutMillis: Math.min(MAX_IDLE_MS, timeoutMs ?? Infinity),
    ...(timeoutMs && giveUpAfter(timeoutMs)),
    types: parsers,
    // Compiling a search takes longer than running it, and the default costs assume spinning disks.
    options: "-c jit=off -c random_page_cost=1.1 -c work_mem=32MB",
  });
  // Unheard, a dropped connection would end the process. Idle connections report to the pool, and
  // those in use only to themselves.
  pool.on("error", (err) => logger.debug({ err }, "An idle database connection was discarded"));
  pool.on("connect", (client) => {
    client.on("error", (err) => logger.warn({ err }, "A database connection dropped"));
  });
  return pool;
}

export function openDatabase(pool: Pool, logger: Logger): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
    log: ({ query, queryDurationMillis }) => {
      logger.debug({ sql: query.sql, ms: queryDurationMillis }, "Statement");
    },
  });
}
