import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { refreshPhotoAccess } from "../photos/refreshPhotoAccess";
import { lockOwnItem } from "./lockOwnItem";

/** The row stays for the bookings, chats and reports that name it. */
export function removeItem(context: Context, userId: string, itemId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const item = await lockOwnItem(tx, userId, itemId);
    await tx.db
      .updateTable("items")
      .set({ status: "removed", ownArea: false, clientId: null })
      .where("id", "=", itemId)
      .execute();
    await refreshPhotoAccess(tx, userId, item.photoIds);
  });
}
