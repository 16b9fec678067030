import type { RequestListener } from "node:http";
import type { Context } from "./context";
import { startWorker } from "./jobs/worker";
import { listen } from "./listen";
import { closeContext } from "./openContext";

/** Runs the API and the jobs until the process is told to stop, then finishes what is in hand. */
export async function serveUntilStopped(context: Context, app?: RequestListener): Promise<void> {
  const toldToStop = new Promise((resolve) => {
    process.on("SIGTERM", resolve).on("SIGINT", resolve);
  });
  const worker = await startWorker(context);
  const listener = await listen(context, app);
  context.logger.info({ port: listener.port }, "Outlend is listening");

  await toldToStop;
  await Promise.all([listener.stop(), worker.stop()]);
  await closeContext(context);
}
