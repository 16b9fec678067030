import { DAY_MS, later } from "@outlend/shared/rules/dates";
import { sql } from "kysely";
import type { Context } from "../context";
import { QUEUED_JOB_LIMIT_MS, scheduledTask, type Task } from "./task";

const FAILED_JOBS_KEPT_MS = 7 * DAY_MS;

/**
 * The queue keeps a dead worker's jobs locked for four hours. A queued job has a time limit, so one
 * that is locked for twice as long has been abandoned. A scheduled job may take longer, and comes
 * round again anyway.
 */
async function releaseAbandonedJobs({ db, clock }: Context, queuedNames: string[]): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs
    where locked_at < ${later(clock.now(), -2 * QUEUED_JOB_LIMIT_MS)}
      and task_identifier = any(${queuedNames})
  ))`.execute(db);
}

/** The queue would keep them for ever, and with them the email addresses that they were for. */
async function forgetFailedJobs({ db, clock }: Context): Promise<void> {
  await sql`select id from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
    where attempts >= max_attempts and updated_at < ${later(clock.now(), -FAILED_JOBS_KEPT_MS)}
  ))`.execute(db);
}

/** The tasks that look after the queue on behalf of all the others. */
export function upkeepTasksFor(others: Task[]): Task[] {
  const queuedNames = others.filter((task) => !task.schedule).map((task) => task.name);
  return [
    scheduledTask("release_abandoned_jobs", "* * * * *", (context) =>
      releaseAbandonedJobs(context, queuedNames),
    ),
    scheduledTask("forget_failed_jobs", "50 17 * * *", forgetFailedJobs),
  ];
}
