import type { ListingStatus } from "@outlend/shared/contracts/listings";
import { sql, type RawBuilder } from "kysely";
import { campusJson } from "../campuses/campusColumns";

export const STORE_COLUMNS = [
  "stores.id",
  "stores.ownerUserId",
  "stores.name",
  "stores.bio",
  "stores.campusId",
  "stores.createdAt",
  campusJson(sql.ref("stores.campusId")).$notNull().as("campus"),
] as const;

/** One column of a query on stores. */
export function itemCount(status: ListingStatus): RawBuilder<number> {
  return sql`(select count(*) from items where store_id = stores.id and status = ${status})`;
}
