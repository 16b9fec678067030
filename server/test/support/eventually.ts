import { setTimeout as pause } from "node:timers/promises";

const TRIES = 1200;

/** Repeats a check until it passes, for what another process does in its own time. */
export async function eventually(check) {
  for (let tries = 1; tries < TRIES; tries++) {
    try {
      return await check();
    } catch {
      await pause(50);
    }
  }
  return check();
}
