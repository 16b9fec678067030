import type { Context } from "../../context";
import { invalidField } from "../../refusal";

/** Refuses any photo that this user didn't upload. */
export async function requireOwnPhotos(
  { db }: Context,
  userId: string,
  photoIds: string[],
  field: string,
): Promise<void> {
  if (photoIds.length === 0) return;
  const owned = await db
    .selectFrom("photos")
    .select("id")
    .where("id", "in", photoIds)
    .where("ownerId", "=", userId)
    .where("kind", "=", "upload")
    .execute();
  if (owned.length < new Set(photoIds).size) {
    throw invalidField(field, "Use only photos that you uploaded.");
  }
}
