import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import {
  listingSchema,
  type Listing,
  type ListingStatus,
} from "@outlend/shared/contracts/listings";
import type { Context } from "../../context";
import { readNewestFirst, toPage } from "../../db/paging";
import { notFound } from "../../refusal";
import { listedPhoto, privatePhoto } from "../photos/photoLinks";
import { blocksJson } from "./blocksJson";
import type { ItemRow } from "./lockOwnItem";

interface Wanted extends PageQuery {
  id?: string;
  status?: ListingStatus;
}

function toListing(
  context: Context,
  row: ItemRow & Pick<Listing, "ownerBlocks" | "bookingBlocks">,
): Listing {
  const hidden = row.hiddenAt !== null;
  const onShow = row.status !== "draft" && !hidden;
  const photos = row.photoIds.map((id) => (onShow ? listedPhoto(id) : privatePhoto(context, id)));
  // Parsing drops every column that the contract doesn't name, the point among them.
  return listingSchema.parse({
    ...row,
    hidden,
    photos: photos.map(({ url }) => url),
    coverUrl: photos[0]?.gridUrl ?? null,
    createdAt: row.createdAt.toISOString(),
  });
}

export async function listListings(
  context: Context,
  userId: string,
  wanted: Wanted,
): Promise<Page<Listing>> {
  const now = context.clock.now();
  const items = context.db
    .selectFrom("stores")
    .innerJoin("items", "items.storeId", "stores.id")
    .innerJoin("campuses", "campuses.id", "items.campusId")
    .selectAll("items")
    .select(blocksJson(now, ["owner"]).as("ownerBlocks"))
    .select(blocksJson(now, ["booking"]).as("bookingBlocks"))
    .where("stores.ownerUserId", "=", userId)
    .where("items.status", "<>", "removed")
    .where((eb) => eb.and({ "items.id": wanted.id, "items.status": wanted.status }));

  return toPage(
    await readNewestFirst(items, ["items.createdAt", "items.id"], wanted),
    wanted.limit,
    (row) => [row.createdAt, row.id],
    (row) => toListing(context, row),
  );
}

export async function getListing(context: Context, userId: string, id: string): Promise<Listing> {
  const [listing] = (await listListings(context, userId, { id, limit: 1 })).results;
  if (!listing) throw notFound("item");
  return listing;
}
