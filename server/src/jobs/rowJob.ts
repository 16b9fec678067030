import { z } from "zod";
import type { Context } from "../context";
import { enqueue, type JobKind } from "./queue";

/** A job about one row. The row says what is still to do, so running the job twice is harmless. */
type RowJob = JobKind<{ id: string }>;

export function rowJob(name: string): RowJob {
  return { name, payload: z.object({ id: z.string() }) };
}

/** Replaces the row's waiting job of this kind, if it has one. */
export function enqueueFor(context: Context, job: RowJob, id: string, runAt?: Date): Promise<void> {
  return enqueue(context, job, { id }, { key: `${job.name}:${id}`, runAt });
}
