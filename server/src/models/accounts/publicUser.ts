import type { PublicUser } from "@outlend/shared/contracts/users";
import { publicName } from "@outlend/shared/rules/people";
import { expressionBuilder, sql, type AliasableExpression, type Expression } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { DB, VerificationState } from "../../db/tables.generated";

export interface PublicUserRow {
  id: string;
  displayName: string;
  verification: VerificationState;
  suspended: boolean;
  deleted: boolean;
  ratingAvg: number;
  ratingCount: number;
}

/** One column of a larger query, to pass to `toPublicUser`. */
export function publicUserJson(userId: Expression<string>): AliasableExpression<PublicUserRow> {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom("users as shown")
      .select(["shown.id", "shown.displayName", "shown.verification", "shown.suspended"])
      .select(["shown.ratingAvg", "shown.ratingCount"])
      .select(sql<boolean>`shown.deleted_at is not null`.as("deleted"))
      .where("shown.id", "=", userId),
  ).$notNull();
}

export function toPublicUser(row: PublicUserRow): PublicUser {
  return {
    id: row.id,
    name: row.deleted ? "Deleted account" : publicName(row.displayName),
    photoMatched: row.verification === "verified",
    active: !row.suspended && !row.deleted,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
  };
}
