import type { Item } from "@outlend/shared/contracts/items";
import { dateAt } from "@outlend/shared/rules/dates";
import type { Point } from "@outlend/shared/rules/distance";
import type { Context } from "../../context";
import { notFound } from "../../refusal";
import { publicUserJson, toPublicUser } from "../accounts/publicUser";
import type { Student } from "../auth/identifyStudent";
import { campusJson } from "../campuses/campusColumns";
import { listedPhoto } from "../photos/photoLinks";
import { findOrigin } from "../search/findOrigin";
import { SUMMARY_COLUMNS, toItemSummary } from "../search/itemSummary";
import { listerShownTo } from "../stores/listerShownTo";
import { blocksJson } from "./blocksJson";
import { ITEM_IS_ON_SHOW } from "./itemIsOnShow";

/** A paused item still opens, so that a chat or a booking about it can say why it isn't on offer. */
export async function getItem(
  context: Context,
  viewer: Student,
  itemId: string,
  from: Partial<Point>,
): Promise<Item> {
  const now = context.clock.now();
  const row = await context.db
    .selectFrom("items")
    .innerJoin("campuses", "campuses.id", "items.campusId")
    .innerJoin("stores", "stores.id", "items.storeId")
    .select(SUMMARY_COLUMNS)
    .select(["items.description", "items.careNote", "items.depositMinor", "items.photoIds"])
    .select(["items.status", "items.storeId", "stores.name as storeName", "items.createdAt"])
    .select((eb) => [
      campusJson(eb.ref("items.campusId")).$notNull().as("campus"),
      publicUserJson(eb.ref("items.listerId")).as("lister"),
      blocksJson(now, ["booking", "owner"]).as("blocks"),
    ])
    .where("items.id", "=", itemId)
    .where(ITEM_IS_ON_SHOW)
    .where((eb) => listerShownTo(viewer.id, eb.ref("items.listerId")))
    .executeTakeFirstOrThrow(() => notFound("item"));

  return {
    ...toItemSummary(row, await findOrigin(context, from, viewer.campusId)),
    description: row.description,
    careNote: row.careNote,
    depositMinor: row.depositMinor,
    photos: row.photoIds.map((id) => listedPhoto(id).url),
    status: row.status,
    campus: row.campus,
    storeId: row.storeId,
    storeName: row.storeName,
    lister: toPublicUser(row.lister),
    today: dateAt(now, row.campus.timeZone),
    blocks: row.blocks,
    createdAt: row.createdAt.toISOString(),
  };
}
