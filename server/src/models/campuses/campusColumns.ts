import type { Campus } from "@outlend/shared/contracts/campuses";
import { expressionBuilder, type Expression, type RawBuilder } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { DB } from "../../db/tables.generated";

export const CAMPUS_COLUMNS = [
  "campuses.id",
  "campuses.name",
  "campuses.shortName",
  "campuses.kind",
  "campuses.locality",
  "campuses.region",
  "campuses.lat",
  "campuses.lng",
  "campuses.timeZone",
  "campuses.status",
] as const;

/** A whole campus as one column of a larger query. */
export function campusJson(campusId: Expression<string | null>): RawBuilder<Campus | null> {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom("campuses")
      .select(CAMPUS_COLUMNS)
      .where("campuses.id", "=", campusId),
  );
}
