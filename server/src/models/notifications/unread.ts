import { sql } from "kysely";
import type { Context } from "../../context";
import { notFound } from "../../refusal";

export function countUnread({ db }: Context, userId: string): Promise<{ count: number }> {
  return db
    .selectFrom("notifications")
    .select(sql<number>`count(*)::int`.as("count"))
    .where("userId", "=", userId)
    .where("readAt", "is", null)
    .executeTakeFirstOrThrow();
}

/** Marks the user's whole inbox as read, or only the entries that open `link`. */
export async function markInboxRead(
  { db, clock }: Context,
  userId: string,
  link?: string,
): Promise<void> {
  await db
    .updateTable("notifications")
    .set({ readAt: clock.now() })
    .where((eb) => eb.and({ userId, link }))
    .where("readAt", "is", null)
    .execute();
}

/** Opening a screen shows the news of every entry that leads to it. */
export async function markEntryRead(context: Context, userId: string, id: string): Promise<void> {
  const entry = await context.db
    .selectFrom("notifications")
    .select("link")
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound("notification"));
  await markInboxRead(context, userId, entry.link);
}
