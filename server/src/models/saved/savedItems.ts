import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import { MAX_SAVED_ITEMS, type SavedItem } from "@outlend/shared/contracts/saved";
import type { Point } from "@outlend/shared/rules/distance";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import { readNewestFirst, toPage } from "../../db/paging";
import type { DB } from "../../db/tables.generated";
import { notFound, Refusal } from "../../refusal";
import { ITEM_IS_ON_SHOW } from "../items/itemIsOnShow";
import { listerNotHiddenFrom } from "../search/conditions";
import { findOrigin } from "../search/findOrigin";
import { SUMMARY_COLUMNS, toItemSummary } from "../search/itemSummary";
import type { Searcher } from "../search/resolveSearch";

/** A paused outfit stays saved, as it may be back. */
function isShownTo(userId: string): RawBuilder<boolean> {
  return sql`${ITEM_IS_ON_SHOW} and ${listerNotHiddenFrom(userId)}`;
}

function savedBy(
  { db }: Context,
  userId: string,
): SelectQueryBuilder<DB, "savedItems" | "items", object> {
  return db
    .selectFrom("savedItems")
    .innerJoin("items", "items.id", "savedItems.itemId")
    .where("savedItems.userId", "=", userId)
    .where(isShownTo(userId));
}

export async function listSavedItemIds(context: Context, userId: string): Promise<string[]> {
  const rows = await savedBy(context, userId).select("items.id").execute();
  return rows.map((row) => row.id);
}

export async function listSavedItems(
  context: Context,
  student: Searcher,
  query: PageQuery & Partial<Point>,
): Promise<Page<SavedItem>> {
  const origin = await findOrigin(context, query, student.campusId);
  const saved = savedBy(context, student.id)
    .innerJoin("campuses", "campuses.id", "items.campusId")
    .select([...SUMMARY_COLUMNS, "items.status", "savedItems.createdAt as savedAt"]);

  return toPage(
    await readNewestFirst(saved, ["savedItems.createdAt", "items.id"], query),
    query.limit,
    (row) => [row.savedAt, row.id],
    (row) => ({ ...toItemSummary(row, origin), available: row.status === "live" }),
  );
}

export async function saveItem(context: Context, userId: string, itemId: string): Promise<void> {
  const { db, clock } = context;
  await db
    .selectFrom("items")
    .select("id")
    .where("id", "=", itemId)
    .where(isShownTo(userId))
    .executeTakeFirstOrThrow(() => notFound("outfit"));

  const others = (await listSavedItemIds(context, userId)).filter((id) => id !== itemId);
  if (others.length >= MAX_SAVED_ITEMS) {
    throw new Refusal("conflict", `You've saved ${MAX_SAVED_ITEMS} outfits. Remove one first.`);
  }
  await db
    .insertInto("savedItems")
    .values({ userId, itemId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeSavedItem(
  { db }: Context,
  userId: string,
  itemId: string,
): Promise<void> {
  await db
    .deleteFrom("savedItems")
    .where("userId", "=", userId)
    .where("itemId", "=", itemId)
    .execute();
}
