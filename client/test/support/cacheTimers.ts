const running = new Set();

function tracked(timer) {
  running.add(timer);
  return timer.unref();
}

/** The query cache's timers run for days. These end with the app, and never keep Jest waiting. */
export const cacheTimers = {
  setTimeout: (callback, delay) => tracked(setTimeout(callback, delay)),
  setInterval: (callback, delay) => tracked(setInterval(callback, delay)),
  clearTimeout,
  clearInterval,
};

export function endCacheTimers() {
  for (const timer of running) clearTimeout(timer);
  running.clear();
}
