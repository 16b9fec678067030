import type { IdentityPhoto } from "@outlend/shared/contracts/verification";
import { statusForScore } from "@outlend/shared/rules/verification";
import { sql } from "kysely";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import type { PhotoFiles } from "../photos/photoFiles";
import { storePhoto } from "../photos/storePhoto";
import { lockApplicant } from "./lockApplicant";
import type { Match } from "./matchPhotos";
import { requireMayTry } from "./requireMayTry";

/** Keeps a try and its photos, gives the student the status that it earned, and returns its id. */
export function recordAttempt(
  context: Context,
  userId: string,
  photos: Record<IdentityPhoto, PhotoFiles>,
  match: Match,
): Promise<string> {
  return inTransaction(context, async (tx) => {
    await lockApplicant(tx, userId);
    await requireMayTry(tx, userId);
    await tx.db
      .updateTable("verifications")
      .set({ replaced: true })
      .where("userId", "=", userId)
      .execute();

    const now = tx.clock.now();
    const status = statusForScore(match.matchScore);
    const { id } = await tx.db
      .insertInto("verifications")
      .values({
        ...match,
        userId,
        attempt: sql`(select count(*) + 1 from verifications where user_id = ${userId})`,
        selfiePhotoId: await storePhoto(tx, userId, "identity", photos.selfie),
        idPhotoId: await storePhoto(tx, userId, "identity", photos.idPhoto),
        status,
        decidedAt: status === "pending" ? null : now,
        createdAt: now,
      })
      .returning("id")
      .executeTakeFirstOrThrow();
    await tx.db
      .updateTable("users")
      .set({ verification: status })
      .where("id", "=", userId)
      .execute();
    return id;
  });
}
