import { DAY_MS, later } from "@outlend/shared/rules/dates";
import { ID_PHOTOS_KEPT_DAYS } from "@outlend/shared/rules/verification";
import type { Context } from "../../context";
import { erasePhotos } from "../photos/erasePhotos";

const BATCH_SIZE = 250;

async function findDuePhotos({ db, clock }: Context): Promise<string[]> {
  const due = await db
    .selectFrom("verifications")
    .select(["selfiePhotoId", "idPhotoId"])
    .where("selfiePhotoId", "is not", null)
    .where("decidedAt", "<=", later(clock.now(), -ID_PHOTOS_KEPT_DAYS * DAY_MS))
    .limit(BATCH_SIZE)
    .execute();
  return due.flatMap((row) => [row.selfiePhotoId, row.idPhotoId]).filter((id) => id !== null);
}

/** The result and its score stay. */
export async function eraseOldIdentityPhotos(context: Context): Promise<void> {
  let photoIds: string[];
  do {
    photoIds = await findDuePhotos(context);
    await erasePhotos(context, photoIds);
  } while (photoIds.length > 0);
}
