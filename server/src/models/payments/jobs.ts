import { z } from "zod";
import type { Context } from "../../context";
import { enqueue, type JobKind } from "../../jobs/queue";

/** A job about one row. The row says what is still to do, so running the job twice is harmless. */
export type RowJob = JobKind<{ id: string }>;

export function rowJob(name: string): RowJob {
  return { name, payload: z.object({ id: z.string() }) };
}

/** Replaces the row's waiting job of this kind, if it has one. */
export function enqueueFor(context: Context, job: RowJob, id: string, runAt?: Date): Promise<void> {
  return enqueue(context, job, { id }, { key: `${job.name}:${id}`, runAt });
}

export const performTransferJob = rowJob("perform_transfer");
export const voidHoldJob = rowJob("void_hold");
export const renewDepositJob = rowJob("renew_deposit");
export const payOutListerJob = rowJob("pay_out_lister");
