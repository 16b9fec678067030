import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { invalidField, notFound } from "../../refusal";
import { closeBookingsBetween } from "../bookings/closeBookingsBetween";

/** A request locks its item too, so one in flight either sees the block or is seen by it. */
async function lockItemsOf({ db }: Context, userIds: string[]): Promise<void> {
  await db
    .selectFrom("items")
    .select("id")
    .where(
      "storeId",
      "in",
      db.selectFrom("stores").select("id").where("ownerUserId", "in", userIds),
    )
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export async function blockUser(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) throw invalidField("id", "You can't block yourself.");

  await inTransaction(context, async (tx) => {
    await tx.db
      .selectFrom("users")
      .select("id")
      .where("id", "=", blockedId)
      .executeTakeFirstOrThrow(() => notFound("user"));

    await lockItemsOf(tx, [blockerId, blockedId]);
    await tx.db
      .insertInto("blockedUsers")
      .values({ blockerId, blockedId, createdAt: tx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await closeBookingsBetween(tx, blockerId, blockedId);
  });
}
