import type { Context } from "@outlend/server/src/context";
import { DAY_MS, later } from "@outlend/shared/rules/dates";

/** The same context with its clock stopped in the past, so that models write history. */
export function daysAgo(context: Context, days: number): Context {
  const then = later(context.clock.now(), -days * DAY_MS);
  return { ...context, clock: { now: () => then } };
}
