import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { notFound, Refusal } from "../../refusal";
import { hasFriend } from "./hasFriend";
import { lockOwnStore } from "./lockOwnStore";

/** A friend with history is archived, so that their statement still adds up. */
export function removeFriend(context: Context, userId: string, friendId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const { db } = tx;
    const store = await lockOwnStore(tx, userId, notFound("friend"));
    if (!(await hasFriend(tx, store.id, friendId))) throw notFound("friend");

    const items = await db
      .selectFrom("items")
      .select("status")
      .where("storeId", "=", store.id)
      .where("friendOwnerId", "=", friendId)
      .execute();
    if (items.some((item) => item.status !== "removed")) {
      throw new Refusal(
        "conflict",
        "They still have items in your store. Remove those first, or change who owns them.",
      );
    }
    const booking = await db
      .selectFrom("bookings")
      .select("id")
      .where("listerId", "=", userId)
      .where("friendOwnerId", "=", friendId)
      .limit(1)
      .executeTakeFirst();

    if (items.length > 0 || booking) {
      await db
        .updateTable("friendOwners")
        .set({ archived: true })
        .where("id", "=", friendId)
        .execute();
    } else {
      await db.deleteFrom("friendOwners").where("id", "=", friendId).execute();
    }
  });
}
