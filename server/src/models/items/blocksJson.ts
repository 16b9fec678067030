import type { DateRange } from "@outlend/shared/rules/dates";
import { expressionBuilder, sql, type RawBuilder } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { BlockReason, DB } from "../../db/tables.generated";

/** One column of a query on items and their campuses: the blocks that aren't over yet. */
export function blocksJson(now: Date, reasons: BlockReason[]): RawBuilder<DateRange[]> {
  const today = sql<string>`(${now}::timestamptz at time zone campuses.time_zone)::date`;
  return jsonArrayFrom(
    expressionBuilder<DB, "items">()
      .selectFrom("blocks")
      .select(["blocks.startDate", "blocks.endDate"])
      .whereRef("blocks.itemId", "=", "items.id")
      .where("blocks.reason", "in", reasons)
      .where("blocks.endDate", ">=", today)
      .orderBy("blocks.startDate"),
  );
}
