import { runOnce } from "graphile-worker";
import { openPool } from "../../src/db/connection";
import { tasks } from "../../src/jobs";
import { taskList } from "../../src/jobs/worker";
import { workerLogger } from "../../src/jobs/workerLogger";

/**
 * Runs, on the real queue, every job that is due by the context's clock, and then those that they
 * enqueue. A job that fails is tried again at once, until its tries run out.
 */
export async function runDueJobs(context) {
  // The queue doesn't wait for its record of a job's result. On one connection, we come after it.
  const pgPool = openPool(context.settings.DATABASE_URL, 1, context.logger);
  const bringDueJobsForward = () =>
    pgPool.query(
      `select id from graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs where run_at <= $1 and attempts < max_attempts),
         run_at => now() - interval '1 second')`,
      [context.clock.now()],
    );
  try {
    while ((await bringDueJobsForward()).rowCount > 0) {
      await runOnce({
        pgPool,
        taskList: taskList(context),
        logger: workerLogger(context.logger),
        noHandleSignals: true,
      });
    }
  } finally {
    await pgPool.end();
  }
}

/** Runs one scheduled task now, as its cron entry would, and then the jobs that are due. */
export async function runScheduledTask(context, name) {
  await tasks.find((task) => task.name === name && task.schedule).run(context, {});
  await runDueJobs(context);
}
