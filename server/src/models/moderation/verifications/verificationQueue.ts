import type { Page } from "@outlend/shared/contracts/common";
import type {
  VerificationCase,
  VerificationsQuery,
} from "@outlend/shared/contracts/moderation/verifications";
import { sql } from "kysely";
import type { Context } from "../../../context";
import { OPEN_TO_REVIEW } from "../../verification/openToReview";
import { readList, type ListRows } from "../lists";
import { personJson } from "../personSql";

export function verificationQueue(
  context: Context,
  status: VerificationsQuery["status"],
): ListRows<VerificationCase> {
  // Not a join, so that counting the queue reads its index alone.
  const dob = sql<string>`(select dob from users where users.id = verifications.user_id)`;
  return context.db
    .selectFrom("verifications")
    .select(["id", "createdAt as listedAt", "attempt", "matchScore"])
    .select(["doubt", dob.as("dob"), personJson(context, "verifications.userId").as("person")])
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
