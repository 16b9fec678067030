import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { ItemSummary } from "@outlend/shared/contracts/items";
import type { Point } from "@outlend/shared/rules/distance";
import type { Context } from "../../context";
import { readNewestFirst, toPage } from "../../db/paging";
import type { Student } from "../auth/identifyStudent";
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
  const items = context.db
    .selectFrom("items")
    .innerJoin("campuses", "campuses.id", "items.campusId")
    .select(SUMMARY_COLUMNS)
    .select("items.createdAt")
    .where("items.storeId", "=", store.id)
    .where("items.status", "=", "live");

  return toPage(
    await readNewestFirst(items, ["items.createdAt", "items.id"], query),
    query.limit,
    (row) => [row.createdAt, row.id],
    (row) => toItemSummary(row, origin),
  );
}
