import { DAY_MS, MINUTE_MS } from "@outlend/shared/rules/dates";
import { parseCronItems, run, type CronItem, type TaskList } from "graphile-worker";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { Context } from "../context";
import { openDatabase, openPool } from "../db/connection";
import { tasks } from "./index";
import { workerLogger } from "./workerLogger";

const CONCURRENT_JOBS = 4;
/** One for each job, one to hear of new jobs, and one to record those that finish. */
const CONNECTIONS = CONCURRENT_JOBS + 2;
/** Nightly jobs read whole tables, which takes longer than a request may. */
const DATABASE_TIMEOUT_MS = 3 * MINUTE_MS;

export interface Worker {
  /** Settles once no more jobs will run, for whatever reason. */
  ended: Promise<void>;
  /** Takes no new jobs, and finishes those in hand. */
  stop(): Promise<void>;
}

export function taskList(context: Context): TaskList {
  return Object.fromEntries(
    tasks.map((task) => [task.name, (payload: unknown) => task.run(context, payload)]),
  );
}

// Runs missed during downtime are made up for, and the job key folds them into one.
const schedules: CronItem[] = tasks.flatMap(({ name, schedule }) =>
  schedule
    ? [{ task: name, match: schedule, options: { backfillPeriod: DAY_MS, jobKey: name } }]
    : [],
);

/** Starts running jobs, on connections of their own so that they never keep a request waiting. */
export async function startWorker(context: Context): Promise<Worker> {
  const { settings, logger } = context;
  const pool = openPool(settings.DATABASE_URL, CONNECTIONS, logger, DATABASE_TIMEOUT_MS);
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: workerLogger(logger),
    taskList: taskList({ ...context, db: openDatabase(pool, logger) }),
    parsedCronItems: parseCronItems(schedules),
  });
  return {
    ended: runner.promise,
    async stop() {
      await runner.stop();
      // The last job's result has yet to be handed a connection, and an ending pool gives none.
      await nextTurn();
      await pool.end();
    },
  };
}
