import type { Logger } from "pino";
import { Piscina } from "piscina";
import type { PhotoPair } from "../../faceWorker";
import { FACE_WORKER_FILE } from "../../paths";
import type { FaceComparison, FaceMatcher } from "./faceMatcher";

/** A pair takes a few seconds, so one further back than this would run out of time. */
const WAITING_PER_THREAD = 2;
/** Giving up restarts the thread, which would make the next pair late too, so it waits for a hang. */
const HUNG_AFTER_MS = 90_000;

/** Matching blocks its thread, so it gets threads of its own. */
export function createThreadedFaceMatcher(
  threads: number,
  logger: Logger,
  filename = FACE_WORKER_FILE,
): FaceMatcher {
  const maxQueue = threads * WAITING_PER_THREAD;
  const pool = new Piscina<PhotoPair, FaceComparison>({
    filename,
    minThreads: threads,
    maxThreads: threads,
    maxQueue,
  });
  // Unheard, a thread that fails between pairs would end the process.
  pool.on("error", (err) => logger.error({ err }, "A face matcher thread failed"));

  return {
    async compare(selfie, idPhoto) {
      if (pool.queueSize >= maxQueue) return { outcome: "busy" };
      return pool.run({ selfie, idPhoto }, { signal: AbortSignal.timeout(HUNG_AFTER_MS) });
    },
    close: () => pool.destroy(),
  };
}
