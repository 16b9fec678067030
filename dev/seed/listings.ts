import type { Context } from "@outlend/server/src/context";
import { createItem } from "@outlend/server/src/models/items/createItem";
import { storePhoto } from "@outlend/server/src/models/photos/storePhoto";
import type { Listing } from "@outlend/shared/contracts/listings";
import { daysAgo } from "./daysAgo";
import type { Outfit } from "./drawnOutfits";
import { Seeded } from "./Seeded";
import type { Store } from "./stores";

const OLDEST_DAYS_AGO = 84;

async function publish(context: Context, store: Store, outfit: Outfit): Promise<Listing> {
  const photoIds: string[] = [];
  for (const files of outfit.photos) {
    photoIds.push(await storePhoto(context, store.ownerId, "upload", files));
  }
  return createItem(context, store.ownerId, {
    title: outfit.title,
    description: outfit.description,
    careNote: outfit.careNote,
    label: outfit.label,
    size: outfit.size,
    colour: outfit.colour,
    eventTypes: outfit.events,
    pricePerDayMinor: outfit.price,
    depositMinor: outfit.deposit,
    friendOwnerId: outfit.friendOwns ? store.friendId : null,
    photoIds,
    confirmed: true,
    status: "live",
  });
}

/** Publishes the outfits over past weeks, the first most recently, and gives them by login. */
export async function seedListings(
  context: Context,
  stores: Seeded<Store>,
  outfits: Outfit[],
): Promise<Seeded<Listing[]>> {
  const listings = new Seeded<Listing[]>([...stores.keys()].map((login) => [login, []]));
  for (const [index, outfit] of outfits.entries()) {
    const then = daysAgo(context, (OLDEST_DAYS_AGO * (index + 1)) / outfits.length);
    listings.named(outfit.login).push(await publish(then, stores.named(outfit.login), outfit));
  }
  return listings;
}
