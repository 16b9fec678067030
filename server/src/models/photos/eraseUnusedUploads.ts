import { DAY_MS, later } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { erasePhotos } from "./erasePhotos";
import { PHOTO_IS_USED } from "./photoUse";

const KEPT_UNUSED_MS = 30 * DAY_MS;
const BATCH_SIZE = 500;

/** Gives the number of uploads that it looked at. Those in use get another 30 days. */
async function sweepBatch(tx: Context): Promise<number> {
  const now = tx.clock.now();
  const due = tx.db
    .selectFrom("photos")
    .select("id")
    .where("kind", "=", "upload")
    .where("lastUsedAt", "<=", later(now, -KEPT_UNUSED_MS))
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const uploads = await tx.db
    .updateTable("photos")
    .set({ lastUsedAt: now })
    .where("id", "in", due)
    .returning(["id", PHOTO_IS_USED.as("used")])
    .execute();
  await erasePhotos(
    tx,
    uploads.filter(({ used }) => !used).map(({ id }) => id),
  );
  return uploads.length;
}

export async function eraseUnusedUploads(context: Context): Promise<void> {
  let swept: number;
  do {
    swept = await inTransaction(context, sweepBatch);
  } while (swept > 0);
}
