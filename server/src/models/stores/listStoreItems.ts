import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { ItemSummary } from "@outlend/shared/contracts/items";
import type { Point } from "@outlend/shared/rules/distance";
import type { Context } from "../../context";
import { toPage } from "../../db/paging";
import type { Student } from "../auth/identifyStudent";
import { createdBefore } from "../items/createdBefore";
import { findOrigin } from "../search/findOrigin";
import { SUMMARY_COLUMNS, toItemSummary } from "../search/itemSummary";
import { getPublicStore } from "./getPublicStore";

export async function listStoreItems(
  context: Context,
  viewer: Student,
  storeId: string,
  query: PageQuery & Partial<Point>,
): Promise<Page<ItemSummary>> {
  const store = await getPublicStore(context, viewer.id, storeId);
  const origin = await findOrigin(context, query, viewer.campusId);
  const rows = await context.db
    .selectFrom("items")
    .innerJoin("campuses", "campuses.id", "items.campusId")
    .select(SUMMARY_COLUMNS)
    .select("items.createdAt")
    .where("items.storeId", "=", store.id)
    .where("items.status", "=", "live")
    .where(createdBefore(query.cursor))
    .orderBy("items.createdAt", "desc")
    .orderBy("items.id", "desc")
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.id],
    (row) => toItemSummary(row, origin),
  );
}
