import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import {
  listingSchema,
  type Listing,
  type ListingStatus,
} from "@outlend/shared/contracts/listings";
import type { Context } from "../../context";
import { toPage } from "../../db/paging";
import { notFound } from "../../refusal";
import { listedPhoto, privatePhoto } from "../photos/photoLinks";
import { blocksJson } from "./blocksJson";
import { createdBefore } from "./createdBefore";

interface Wanted extends PageQuery {
  id?: string;
  status?: ListingStatus;
}

async function findListings(context: Context, userId: string, wanted: Wanted): Promise<Listing[]> {
  const now = context.clock.now();
  const rows = await context.db
    .selectFrom("stores")
    .innerJoin("items", "items.storeId", "stores.id")
    .innerJoin("campuses", "campuses.id", "items.campusId")
    .selectAll("items")
    .select(blocksJson(now, ["owner"]).as("ownerBlocks"))
    .select(blocksJson(now, ["booking"]).as("bookingBlocks"))
    .where("stores.ownerUserId", "=", userId)
    .where("items.status", "<>", "removed")
    .where((eb) => eb.and({ "items.id": wanted.id, "items.status": wanted.status }))
    .where(createdBefore(wanted.cursor))
    .orderBy("items.createdAt", "desc")
    .orderBy("items.id", "desc")
    .limit(wanted.limit)
    .execute();

  return rows.map((row) => {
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
  });
}

export async function getListing(context: Context, userId: string, id: string): Promise<Listing> {
  const [listing] = await findListings(context, userId, { id, limit: 1 });
  if (!listing) throw notFound("item");
  return listing;
}

export async function listListings(
  context: Context,
  userId: string,
  query: Omit<Wanted, "id">,
): Promise<Page<Listing>> {
  const listings = await findListings(context, userId, { ...query, limit: query.limit + 1 });
  return toPage(
    listings,
    query.limit,
    (listing) => [listing.createdAt, listing.id],
    (listing) => listing,
  );
}
