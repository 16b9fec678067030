import type { IdentityPhotos } from "@outlend/shared/contracts/moderation/verifications";
import type { Context } from "../../../context";
import { notFound, Refusal } from "../../../refusal";
import { photoFileName } from "../../photos/photoFiles";
import { audit } from "../audit";

async function readAsDataUrl({ photoStorage }: Context, photoId: string): Promise<string> {
  const bytes = await photoStorage.read(photoFileName(photoId, "full"));
  return `data:image/jpeg;base64,${bytes.toString("base64")}`;
}

/** The only way that a selfie or an ID photo leaves the server. */
export async function viewIdentityPhotos(
  context: Context,
  moderatorId: string,
  id: string,
): Promise<IdentityPhotos> {
  const { userId, selfiePhotoId, idPhotoId } = await context.db
    .selectFrom("verifications")
    .select(["userId", "selfiePhotoId", "idPhotoId"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("verification"));
  if (!selfiePhotoId || !idPhotoId) {
    throw new Refusal("not_found", "Those photos have been erased.");
  }

  const [selfie, idPhoto] = await Promise.all([
    readAsDataUrl(context, selfiePhotoId),
    readAsDataUrl(context, idPhotoId),
  ]);
  await audit(context, moderatorId, { action: "view_id_photos", subjectId: id, userIds: [userId] });
  return { selfie, idPhoto };
}
