import { sql } from "kysely";
import type { Context } from "../../context";
import { PHOTO_IS_ON_SHOW } from "./photoUse";

/**
 * Call it after changing an item, with the photos that it had and has. Those on show become public,
 * the rest go private, and the wait before an unused one is erased starts again.
 */
export async function refreshPhotoAccess(
  { db, clock }: Context,
  ownerId: string,
  photoIds: string[],
): Promise<void> {
  await db
    .updateTable("photos")
    .set({ listed: PHOTO_IS_ON_SHOW, lastUsedAt: clock.now() })
    .where("ownerId", "=", ownerId)
    .where("kind", "=", "upload")
    .where("id", "=", sql<string>`any(${photoIds})`)
    .execute();
}
