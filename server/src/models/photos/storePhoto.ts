import { randomUUID } from "node:crypto";
import type { Context } from "../../context";
import type { PhotoKind } from "../../db/tables.generated";
import { PHOTO_SIZES, photoFileName, type PhotoFiles } from "./photoFiles";

/** Keeps an encoded photo, private for now, and gives its id. */
export async function storePhoto(
  { db, clock, photoStorage }: Context,
  ownerId: string,
  kind: PhotoKind,
  files: PhotoFiles,
): Promise<string> {
  const id = randomUUID();
  await Promise.all(
    PHOTO_SIZES.map((size) => photoStorage.write(photoFileName(id, size), files[size])),
  );
  const now = clock.now();
  await db
    .insertInto("photos")
    .values({ id, ownerId, kind, lastUsedAt: now, createdAt: now })
    .execute();
  return id;
}
