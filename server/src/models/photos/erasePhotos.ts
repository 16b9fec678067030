import type { Expression, ExpressionBuilder, SqlBool } from "kysely";
import { z } from "zod";
import type { Context } from "../../context";
import type { DB } from "../../db/tables.generated";
import { inTransaction } from "../../db/transaction";
import { enqueue } from "../../jobs/queue";
import { PHOTO_SIZES, photoFileName } from "./photoFiles";

export const erasePhotoFilesJob = {
  name: "erase_photo_files",
  payload: z.object({ ids: z.array(z.string()) }),
};

/** Their links stop working at once. The files go after the commit, in case it doesn't happen. */
export async function erasePhotos(context: Context, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await inTransaction(context, async (tx) => {
    await tx.db.deleteFrom("photos").where("id", "in", ids).execute();
    await enqueue(tx, erasePhotoFilesJob, { ids });
  });
}

export async function erasePhotosWhere(
  context: Context,
  condition: (eb: ExpressionBuilder<DB, "photos">) => Expression<SqlBool>,
): Promise<void> {
  const photos = await context.db.selectFrom("photos").select("id").where(condition).execute();
  const ids = photos.map(({ id }) => id);
  await erasePhotos(context, ids);
}

export async function erasePhotoFiles(
  { photoStorage }: Context,
  { ids }: { ids: string[] },
): Promise<void> {
  for (const id of ids) {
    await Promise.all(PHOTO_SIZES.map((size) => photoStorage.erase(photoFileName(id, size))));
  }
}
