import { MINUTE_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../context";
import { withTimeLimit } from "../timeLimit";
import type { JobKind } from "./queue";

/** A queued job that takes longer has failed, and is tried again. */
export const QUEUED_JOB_LIMIT_MS = MINUTE_MS;

/** A job may run more than once, so each task checks whether its work is still to do. */
export interface Task {
  name: string;
  /** A cron pattern, in UTC. */
  schedule?: string;
  run(context: Context, payload: unknown): Promise<void>;
}

export function queuedTask<Payload>(
  kind: JobKind<Payload>,
  run: (context: Context, payload: Payload) => Promise<void>,
): Task {
  return {
    name: kind.name,
    run: (context, payload) =>
      withTimeLimit(QUEUED_JOB_LIMIT_MS, run(context, kind.payload.parse(payload))),
  };
}

export function scheduledTask(
  name: string,
  schedule: string,
  run: (context: Context) => Promise<void>,
): Task {
  return { name, schedule, run };
}
