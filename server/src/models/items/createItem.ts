import type { Listing, NewListing } from "@outlend/shared/contracts/listings";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { lockOwnStore, type LockedStore } from "../stores/lockOwnStore";
import { applyChanges } from "./applyChanges";
import type { ItemRow } from "./lockOwnItem";

/** A new, empty draft, or the item that an earlier try with this `clientId` made. */
function startItem(tx: Context, store: LockedStore, clientId?: string): Promise<ItemRow> {
  return tx.db
    .insertInto("items")
    .values({
      storeId: store.id,
      listerId: store.ownerUserId,
      campusId: store.campusId,
      clientId,
      title: "",
      pricePerDayMinor: 0,
      depositMinor: 0,
      currency: tx.settings.CURRENCY,
      eventTypes: [],
      photoIds: [],
      status: "draft",
      createdAt: tx.clock.now(),
    })
    .onConflict((conflict) =>
      conflict
        .columns(["storeId", "clientId"])
        .where("clientId", "is not", null)
        .doUpdateSet((eb) => ({ clientId: eb.ref("excluded.clientId") })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createItem(
  context: Context,
  userId: string,
  { clientId, ...changes }: NewListing,
): Promise<Listing> {
  return inTransaction(context, async (tx) => {
    const store = await lockOwnStore(tx, userId);
    return applyChanges(tx, store, await startItem(tx, store, clientId), changes);
  });
}
