import { sql } from "kysely";
import { DateTime } from "luxon";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { erasePhotosWhere } from "../photos/erasePhotos";
import { PHOTO_IS_USED } from "../photos/photoUse";

const RETENTION = { years: 2 };
const BATCH_SIZE = 1000;

/** A moderator has yet to settle one participant's report of the other, their booking or a flag. */
const CASE_IS_OPEN = sql<boolean>`(
  exists (
    select from reports
    where status = 'open'
      and reporter_id in (conversations.borrower_id, conversations.lister_id)
      and target_user_id in (conversations.borrower_id, conversations.lister_id)
  ) or exists (
    select from bookings
    where item_id = conversations.item_id and borrower_id = conversations.borrower_id
      and case_opened_at is not null
  ) or exists (
    select from messages as flag
    where flag.conversation_id = conversations.id and flag.flagged and flag.flag_resolved_at is null
  )
)`;

/** Gives the number of messages that it deleted. */
async function purgeBatch(tx: Context, cutoff: Date): Promise<number> {
  const due = tx.db
    .selectFrom("messages")
    .innerJoin("conversations", "conversations.id", "messages.conversationId")
    .select("messages.id")
    .where("messages.createdAt", "<", cutoff)
    .where((eb) => eb.not(CASE_IS_OPEN))
    .orderBy("messages.createdAt")
    .limit(BATCH_SIZE);
  const purged = await tx.db
    .deleteFrom("messages")
    .where("id", "in", due)
    .returning(["conversationId", "photoId"])
    .execute();
  if (purged.length === 0) return 0;

  const conversationIds = purged.map(({ conversationId }) => conversationId);
  await tx.db
    .updateTable("conversations")
    .set({ lastMessageAt: null })
    .where("id", "in", conversationIds)
    .where("lastMessageAt", "<", cutoff)
    .execute();
  const photoIds = purged.flatMap(({ photoId }) => photoId ?? []);
  await erasePhotosWhere(tx, (eb) =>
    eb("id", "=", sql<string>`any(${photoIds})`).and(eb.not(PHOTO_IS_USED)),
  );
  return purged.length;
}

export async function purgeOldMessages(context: Context): Promise<void> {
  const cutoff = DateTime.fromJSDate(context.clock.now()).toUTC().minus(RETENTION).toJSDate();
  let purged: number;
  do {
    purged = await inTransaction(context, (tx) => purgeBatch(tx, cutoff));
  } while (purged === BATCH_SIZE);
}
