import { sql } from "kysely";
import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { inTransaction } from "../../db/transaction";
import { notFound } from "../../refusal";
import { queueAppleRevocation } from "../auth/appleRevocation";
import { endSignInsOf } from "../auth/signIns";
import { closeBookingsOfDeleted } from "../bookings/closeBookingsOfDeleted";
import { isOpenFor } from "../bookings/forEachOpenBooking";
import { issueClaimCode } from "../earnings/claimCodes";
import { eraseListingsOf } from "../items/eraseListingsOf";
import { eraseNoticesAbout } from "../notifications/eraseNoticesAbout";
import { erasePhotosWhere } from "../photos/erasePhotos";
import { eraseSavedOf } from "../saved/eraseSavedOf";

/**
 * Refuses, with the reason, while a booking is under way. The user's row stays, emptied, because
 * their messages and past bookings are kept.
 */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    await lockEverythingOf(tx, userId);
    const { email } = await tx.db
      .selectFrom("users")
      .select("email")
      .where("id", "=", userId)
      .where("deletedAt", "is", null)
      .executeTakeFirstOrThrow(() => notFound("account"));

    // First, so that the notices of the requests cancelled next are kept.
    await eraseNoticesAbout(tx, userId);
    await closeBookingsOfDeleted(tx, userId);
    await issueClaimCode(tx, userId, email);
    await eraseListingsOf(tx, userId);
    await eraseSavedOf(tx, userId);
    await eraseVerificationsOf(tx, userId);
    await queueAppleRevocation(tx, userId);
    for (const table of ["socialIdentities", "passwordResets", "notifications"] as const) {
      await tx.db.deleteFrom(table).where("userId", "=", userId).execute();
    }
    await anonymise(tx, userId);
    await endSignInsOf(tx, userId);
  });
}

async function lockEverythingOf(tx: Context, userId: string): Promise<void> {
  const store = sql<string>`(select id from stores where owner_user_id = ${userId})`;
  const listedOrBooked = sql<string>`(
    select id from items where store_id = ${store}
    union select item_id from bookings where ${isOpenFor([userId])}
  )`;
  await lockRows(tx, "users", [userId]);
  await lockRows(tx, "stores", store);
  await lockRows(tx, "items", listedOrBooked);
}

async function eraseVerificationsOf(tx: Context, userId: string): Promise<void> {
  await tx.db.deleteFrom("verifications").where("userId", "=", userId).execute();
  await erasePhotosWhere(tx, (eb) => eb.and({ ownerId: userId, kind: "identity" }));
}

async function anonymise({ db, clock }: Context, userId: string): Promise<void> {
  await db
    .updateTable("users")
    .set({
      // Unique, and not an address, so that nobody can sign in with it or be mailed at it.
      email: `deleted-${userId}`,
      passwordHash: null,
      displayName: "Deleted account",
      dob: "1900-01-01",
      campusId: null,
      verification: "none",
      mutedTopics: [],
      deletedAt: clock.now(),
    })
    .where("id", "=", userId)
    .execute();
}
