import { sql } from "kysely";
import type { z } from "zod";
import type { Context } from "../context";

/** A kind of background job. Models enqueue it by this; `jobs/<area>.ts` says what it does. */
export interface JobKind<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** Tries in all, with growing pauses between them. The default, 25, spans about three days. */
  maxAttempts?: number;
  /** Of the jobs that are due, lower numbers go first. The default is 0. */
  priority?: number;
}

interface EnqueueOptions {
  runAt?: Date;
  /** A waiting job with the same key is replaced. */
  key?: string;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueue<Payload>(
  { db }: Context,
  kind: JobKind<Payload>,
  payload: Payload,
  { runAt, key }: EnqueueOptions = {},
): Promise<void> {
  await sql`select id from graphile_worker.add_job(
    ${kind.name},
    ${JSON.stringify(payload)}::json,
    run_at => ${runAt ?? null}::timestamptz,
    max_attempts => ${kind.maxAttempts ?? null}::int,
    priority => ${kind.priority ?? null}::int,
    job_key => ${key ?? null}::text
  )`.execute(db);
}
