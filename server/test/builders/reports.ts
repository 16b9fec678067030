import { aStudent } from "./students";

/** An open report. Overrides are columns of `reports`. */
export async function aReport(context, overrides = {}) {
  return context.db
    .insertInto("reports")
    .values({
      reporterId: overrides.reporterId ?? (await aStudent(context)).id,
      targetUserId: overrides.targetUserId ?? (await aStudent(context)).id,
      reason: "other",
      createdAt: context.clock.now(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
