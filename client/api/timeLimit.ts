const TIMEOUT_MS = 15_000;

interface TimeLimit {
  /** Aborts when the time is up, or when the caller's own signal does. */
  signal: AbortSignal;
  restart(): void;
  stop(): void;
}

/**
 * A call's 15 seconds. An upload restarts them while it moves. axios's own time-out can't do that:
 * on Android it counts the time spent sending, so on a weak signal a photo would never get through.
 */
export function startTimeLimit(callerSignal: AbortSignal | undefined): TimeLimit {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(abort, TIMEOUT_MS);
  if (callerSignal?.aborted) abort();
  callerSignal?.addEventListener("abort", abort);

  return {
    signal: controller.signal,
    restart() {
      clearTimeout(timer);
      timer &&= setTimeout(abort, TIMEOUT_MS);
    },
    stop() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
