import { anyUnder18 } from "../../src/models/safety/under18Sql";
import { aStudent } from "./students";

/** An open report. Overrides are columns of `reports`. */
export async function aReport(context, overrides = {}) {
  const reporterId = overrides.reporterId ?? (await aStudent(context)).id;
  const targetUserId = overrides.targetUserId ?? (await aStudent(context)).id;
  return context.db
    .insertInto("reports")
    .values({
      reporterId,
      targetUserId,
      involvesUnder18: anyUnder18(context, [reporterId, targetUserId]),
      reason: "other",
      createdAt: context.clock.now(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
