import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { erasePhotosWhere } from "../photos/erasePhotos";
import { ITEM_IS_REPORTED, PHOTO_IS_USED } from "../photos/photoUse";
import { refreshPhotoAccess } from "../photos/refreshPhotoAccess";

const ERASED_ITEM = {
  title: "Removed item",
  description: "",
  careNote: "",
  label: "",
  labelKey: "",
  hiddenAt: null,
};

/** For a deleted account. What a booking, a chat or an open case still needs is kept. */
export function eraseListingsOf(context: Context, userId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    await closeStore(tx, userId);
    await erasePhotosWhere(tx, (eb) =>
      eb.and({ ownerId: userId, kind: "upload" }).and(eb.not(PHOTO_IS_USED)),
    );
  });
}

async function closeStore(tx: Context, userId: string): Promise<void> {
  const { db } = tx;
  const store = await db
    .updateTable("stores")
    .set({ name: "Closed store", bio: "" })
    .where("ownerUserId", "=", userId)
    .returning("id")
    .executeTakeFirst();
  if (!store) return;

  await db
    .updateTable("friendOwners")
    .set({ label: "Friend", archived: true })
    .where("storeId", "=", store.id)
    .execute();
  const items = await db
    .updateTable("items")
    .set({ status: "removed", ownArea: false })
    .where("storeId", "=", store.id)
    .returning("photoIds")
    .execute();
  await db
    .updateTable("items")
    .set(ERASED_ITEM)
    .where("storeId", "=", store.id)
    .where((eb) => eb.not(ITEM_IS_REPORTED))
    .execute();
  await refreshPhotoAccess(
    tx,
    userId,
    items.flatMap((item) => item.photoIds),
  );
}
