import type { Context } from "../../context";
import { notFound } from "../../refusal";
import { photoFileName, type PhotoSize } from "./photoFiles";
import { passOpens } from "./photoLinks";

/** Reads an upload by its link. Selfies and ID photos never come this way. */
export async function readPhoto(
  context: Context,
  id: string,
  size: PhotoSize,
  pass: string | undefined,
): Promise<{ bytes: Buffer; listed: boolean }> {
  const photo = await context.db
    .selectFrom("photos")
    .select("listed")
    .where("id", "=", id)
    .where("kind", "=", "upload")
    .executeTakeFirst();
  if (!photo || !(photo.listed || passOpens(context, pass, id))) throw notFound("photo");

  return { bytes: await context.photoStorage.read(photoFileName(id, size)), listed: photo.listed };
}
