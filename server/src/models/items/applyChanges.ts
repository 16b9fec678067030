import type { Listing, ListingChanges } from "@outlend/shared/contracts/listings";
import { dateAt } from "@outlend/shared/rules/dates";
import { snapToGrid, type Point } from "@outlend/shared/rules/distance";
import { labelKey } from "@outlend/shared/rules/spelling";
import type { Context } from "../../context";
import { invalidField } from "../../refusal";
import { refreshPhotoAccess } from "../photos/refreshPhotoAccess";
import { requireOwnPhotos } from "../photos/requireOwnPhotos";
import type { LockedStore } from "../stores/lockOwnStore";
import { checkChanges } from "./checkChanges";
import type { ItemRow } from "./lockOwnItem";
import { getListing } from "./ownListings";
import { replaceOwnerBlocks } from "./replaceOwnerBlocks";

/** Without `ownArea`, the database places the item at its campus. */
function placeAt({ lat, lng }: ListingChanges): Partial<Point & { ownArea: boolean }> {
  if (lat === undefined && lng === undefined) return {};
  if (lat === null && lng === null) return { ownArea: false };
  if (typeof lat !== "number" || typeof lng !== "number") {
    throw invalidField("lat", "Give both a latitude and a longitude, or neither.");
  }
  return { ownArea: true, ...snapToGrid({ lat, lng }) };
}

/** The one way that a lister's words reach an item. The store and the item must be locked. */
export async function applyChanges(
  tx: Context,
  store: LockedStore,
  item: ItemRow,
  changes: ListingChanges,
): Promise<Listing> {
  await checkChanges(tx, item, changes);

  const now = tx.clock.now();
  const { lat, lng, ownerBlocks, ...columns } = changes;
  const changed = { ...item, ...columns };
  await tx.db
    .updateTable("items")
    .set({
      ...columns,
      ...placeAt({ lat, lng }),
      labelKey: labelKey(changed.label),
      eventTypes: [...new Set(changed.eventTypes)],
      publishedAt: changed.status === "draft" ? null : (item.publishedAt ?? now),
    })
    .where("id", "=", item.id)
    .execute();

  // Refreshing locks the photos, so that none can be erased as unused once it has been checked.
  await refreshPhotoAccess(tx, store.ownerUserId, [...item.photoIds, ...changed.photoIds]);
  await requireOwnPhotos(tx, store.ownerUserId, changed.photoIds, "photoIds");
  if (ownerBlocks) await replaceOwnerBlocks(tx, item.id, ownerBlocks, dateAt(now, store.timeZone));

  return getListing(tx, store.ownerUserId, item.id);
}
