import { DAY_MS } from "@outlend/shared/rules/dates";
import { parseCronItems, run, type CronItem, type TaskList } from "graphile-worker";
import type { Context } from "../context";
import { openPool } from "../db/connection";
import { tasks } from "./index";
import { workerLogger } from "./workerLogger";

const CONCURRENT_JOBS = 4;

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

/** Starts running jobs. Stopping lets those in hand finish. */
export async function startWorker(context: Context): Promise<{ stop(): Promise<void> }> {
  const pool = openPool(context.settings.DATABASE_URL, CONCURRENT_JOBS, context.logger);
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: workerLogger(context.logger),
    taskList: taskList(context),
    parsedCronItems: parseCronItems(schedules),
  });
  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
