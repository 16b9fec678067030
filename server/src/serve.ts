import type { Logger } from "pino";
import type { Context } from "./context";
import { isOutage } from "./db/failures";
import { startWorker } from "./jobs/worker";
import { listen, type Wrapper } from "./listen";
import { closeContext } from "./openContext";

/** Inside the 30 seconds that supervisors commonly allow. */
const STOP_LIMIT_MS = 25_000;

/**
 * graphile-worker records a job's result without waiting for the answer, so an outage just then
 * would end the process. The job stays locked until `release_abandoned_jobs` finds it.
 */
function surviveUnheardOutages(logger: Logger): void {
  process.on("unhandledRejection", (err) => {
    if (!(err instanceof Error && isOutage(err))) throw err;
    logger.warn({ err }, "Background work met an outage");
  });
}

/** Runs the API, the jobs or both. Told to stop, it finishes what is in hand and ends the process. */
export async function serveUntilStopped(context: Context, wrap?: Wrapper): Promise<never> {
  const { logger } = context;
  const role = context.settings.PROCESS_ROLE;
  const toldToStop = new Promise((resolve) => {
    process.on("SIGTERM", resolve).on("SIGINT", resolve);
  });
  surviveUnheardOutages(logger);

  // Built now, so that the first campus search doesn't wait for it.
  if (role !== "jobs") await context.campusDirectory.index();
  const listener = role === "jobs" ? null : await listen(context, wrap);
  const worker = role === "api" ? null : await startWorker(context);
  logger.info({ role, port: listener?.port }, "Outlend has started");

  // A process whose worker has given up must not go on looking healthy.
  await (worker ? Promise.race([toldToStop, worker.ended]) : toldToStop);
  logger.info("Outlend is stopping");
  setTimeout(() => {
    logger.error("Outlend stopped with work still in hand");
    process.exit(1);
  }, STOP_LIMIT_MS);

  await Promise.all([listener?.stop(), worker?.stop()]);
  await closeContext(context);
  // An operator's adapter may hold connections that would keep the process alive.
  process.exit();
}
