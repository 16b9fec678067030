import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { notFound } from "../../refusal";
import { declineRequestsFor } from "../bookings/declineRequestsFor";
import { notify } from "../notifications/notify";
import { refreshPhotoAccess } from "../photos/refreshPhotoAccess";

/** For moderators. The lister can't undo it, and the item's words and photos stay as evidence. */
export function hideItem(context: Context, itemId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const item = await tx.db
      .selectFrom("items")
      .select(["listerId", "title", "status", "photoIds", "hiddenAt"])
      .where("id", "=", itemId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound("item"));
    if (item.hiddenAt) return;

    await tx.db
      .updateTable("items")
      .set({ hiddenAt: tx.clock.now(), status: item.status === "live" ? "paused" : item.status })
      .where("id", "=", itemId)
      .execute();
    await refreshPhotoAccess(tx, item.listerId, item.photoIds);
    await declineRequestsFor(tx, itemId);
    await notify(tx, item.listerId, {
      topic: "account",
      title: "A moderator hid one of your items",
      body: `“${item.title}” broke our listing rules, so borrowers can't see it. If that seems wrong, write to ${tx.settings.SUPPORT_EMAIL}.`,
      link: "/my-store?group=paused",
      alsoByEmail: true,
    });
  });
}

/** The item stays paused, because only its lister knows whether it is still free to lend. */
export function unhideItem(context: Context, itemId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const item = await tx.db
      .updateTable("items")
      .set({ hiddenAt: null })
      .where("id", "=", itemId)
      .where("hiddenAt", "is not", null)
      .returning(["listerId", "title", "status", "photoIds"])
      .executeTakeFirst();
    if (item?.status !== "paused") return;

    await refreshPhotoAccess(tx, item.listerId, item.photoIds);
    await notify(tx, item.listerId, {
      topic: "account",
      title: "Your item is no longer hidden",
      body: `A moderator looked at “${item.title}” again. You can relist it whenever you like.`,
      link: "/my-store?group=paused",
      alsoByEmail: true,
    });
  });
}
