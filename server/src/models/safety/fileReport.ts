import type { NewReport, ReportReceipt } from "@outlend/shared/contracts/safety";
import { HOUR_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { invalidField, notFound } from "../../refusal";
import { spendAllowance, type Allowance } from "../auth/allowances";
import { copyOfItem } from "./copyOfItem";
import { findReportSubject } from "./findReportSubject";
import { anyUnder18 } from "./under18Sql";

export const REPORT_ALLOWANCE: Allowance = {
  name: "reports",
  limit: 20,
  windowMs: HOUR_MS,
  message: "That's a lot of reports in an hour. We have them all, and you can send more later.",
};

const RECEIPT = ["id", "targetUserId", "status"] as const;

export async function fileReport(
  context: Context,
  reporterId: string,
  { kind, targetId, reason, details }: NewReport,
): Promise<ReportReceipt> {
  const { db, clock } = context;
  await spendAllowance(context, REPORT_ALLOWANCE, reporterId);

  const subject = await findReportSubject(context, reporterId, kind, targetId);
  if (!subject) throw notFound(kind);
  if (subject.targetUserId === reporterId) {
    throw invalidField("targetId", "You can't report yourself.");
  }

  // The same report, sent again after a time-out, is stored once.
  const report = { ...subject, reporterId, reason, details, status: "open" as const };
  const repeated = await db
    .selectFrom("reports")
    .select(RECEIPT)
    .where((eb) => eb.and(report))
    .executeTakeFirst();
  if (repeated) return repeated;

  const copy = subject.itemId ? await copyOfItem(context, subject.itemId) : {};
  const involvesUnder18 = anyUnder18(context, [reporterId, subject.targetUserId]);
  return db
    .insertInto("reports")
    .values({ ...report, ...copy, involvesUnder18, createdAt: clock.now() })
    .returning(RECEIPT)
    .executeTakeFirstOrThrow();
}
