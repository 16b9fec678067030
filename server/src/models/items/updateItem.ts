import type { Listing, ListingChanges } from "@outlend/shared/contracts/listings";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { notFound } from "../../refusal";
import { lockOwnStore } from "../stores/lockOwnStore";
import { applyChanges } from "./applyChanges";
import { lockOwnItem } from "./lockOwnItem";

export function updateItem(
  context: Context,
  userId: string,
  itemId: string,
  changes: ListingChanges,
): Promise<Listing> {
  return inTransaction(context, async (tx) => {
    const store = await lockOwnStore(tx, userId, notFound("item"));
    return applyChanges(tx, store, await lockOwnItem(tx, userId, itemId), changes);
  });
}
