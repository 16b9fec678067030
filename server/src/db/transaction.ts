import type { Context } from "../context";

/** Runs `work` with a context whose queries share one transaction, joining one already open. */
export function inTransaction<Result>(
  context: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  return context.db.transaction().execute((db) => work({ ...context, db }));
}
