import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { Contact } from "@outlend/shared/contracts/safety";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { readNewestFirst, toPage } from "../../db/paging";
import { publicUserJson, toPublicUser } from "../accounts/publicUser";
import { ITEM_IS_ON_SHOW } from "../items/itemIsOnShow";

interface Dealing {
  otherId: string;
  itemTitle: string;
  dealtAt: Date;
}

/** The user's latest chat or booking with each person. A thread with no message isn't a chat. */
function latestDealings(userId: string): RawBuilder<Dealing> {
  return sql<Dealing>`(
    select distinct on (other_id)
      case when borrower_id = ${userId} then lister_id else borrower_id end as other_id,
      item_title, dealt_at
    from (
      select borrower_id, lister_id, item_title, created_at as dealt_at from bookings
      union all
      select c.borrower_id, c.lister_id,
        case when ${ITEM_IS_ON_SHOW} then items.title else '' end,
        c.last_message_at
      from conversations c join items on items.id = c.item_id
      where c.last_message_at is not null
    ) dealings
    where borrower_id = ${userId} or lister_id = ${userId}
    order by other_id, dealt_at desc
  )`;
}

/** Blocked people are listed too: blocking someone must not put them beyond reporting. */
export async function listContacts(
  { db }: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<Contact>> {
  const contacts = db
    .selectFrom(latestDealings(userId).as("latest"))
    .select((eb) => ["itemTitle", "dealtAt", publicUserJson(eb.ref("latest.otherId")).as("user")]);

  return toPage(
    await readNewestFirst(contacts, ["dealtAt", "otherId"], page),
    page.limit,
    ({ dealtAt, user }) => [dealtAt, user.id],
    ({ dealtAt, itemTitle, user }) => ({
      ...toPublicUser(user),
      itemTitle,
      lastDealtAt: dealtAt.toISOString(),
    }),
  );
}
