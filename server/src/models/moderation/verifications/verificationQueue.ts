import type { Page } from "@outlend/shared/contracts/common";
import type {
  VerificationCase,
  VerificationsQuery,
} from "@outlend/shared/contracts/moderation/verifications";
import type { Context } from "../../../context";
import { OPEN_TO_REVIEW } from "../../verification/openToReview";
import { readList, type ListRows } from "../lists";
import { personJson } from "../personSql";

export function verificationQueue(
  context: Context,
  status: VerificationsQuery["status"],
): ListRows<VerificationCase> {
  return context.db
    .selectFrom("verifications")
    .innerJoin("users", "users.id", "verifications.userId")
    .select(["verifications.id", "verifications.createdAt as listedAt", "attempt", "matchScore"])
    .select(["doubt", "dob", personJson(context, "users.id").as("person")])
    .where("status", "=", status)
    .where(OPEN_TO_REVIEW);
}

export function listVerifications(
  context: Context,
  query: VerificationsQuery,
): Promise<Page<VerificationCase>> {
  const queue = verificationQueue(context, query.status);
  return readList<VerificationCase>(context, queue, "oldest", query);
}
