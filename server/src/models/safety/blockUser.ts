import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { inTransaction } from "../../db/transaction";
import { invalidField, notFound } from "../../refusal";
import { closeBookingsBetween } from "../bookings/closeBookingsBetween";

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

    await lockRows(tx, "users", [blockerId, blockedId]);
    await tx.db
      .insertInto("blockedUsers")
      .values({ blockerId, blockedId, createdAt: tx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await closeBookingsBetween(tx, blockerId, blockedId);
  });
}
