import { sql } from "kysely";
import type { Context } from "../../context";

/** Takes a user's name out of other people's inboxes, where notices of bookings and chats hold it. */
export async function eraseNoticesAbout({ db }: Context, userId: string): Promise<void> {
  await sql`
    delete from notifications using (
      select borrower_id, lister_id, '/booking/' || id as link from bookings
      union all
      select borrower_id, lister_id, '/conversation/' || id from conversations
    ) as dealings
    where (borrower_id = ${userId} or lister_id = ${userId})
      and user_id in (borrower_id, lister_id) and notifications.link = dealings.link
  `.execute(db);
}
