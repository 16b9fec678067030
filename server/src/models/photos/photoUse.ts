import { sql } from "kysely";
import { ITEM_IS_ON_SHOW } from "../items/itemIsOnShow";

// Conditions for queries on photos. Each starts from the photo's owner, which keeps it on an index.

const ITEMS_WITH_PHOTO = sql`
  select from stores join items on items.store_id = stores.id
  where stores.owner_user_id = photos.owner_id and photos.id = any(items.photo_ids)`;

const ON_A_BOOKING = sql`exists (
  select from bookings
  where bookings.lister_id = photos.owner_id and photos.id = any(bookings.item_photo_ids)
)`;

export const ITEM_IS_REPORTED = sql<boolean>`exists (
  select from reports
  where reports.target_user_id = items.lister_id and reports.item_id = items.id
    and reports.status = 'open'
)`;

/** On a published item. A booking that outlasts its listing shows the photos by private links. */
export const PHOTO_IS_ON_SHOW = sql<boolean>`exists (
  ${ITEMS_WITH_PHOTO} and ${ITEM_IS_ON_SHOW}
)`;

/** A removed item still uses its photos while it is evidence. */
export const PHOTO_IS_USED = sql<boolean>`(
  exists (
    ${ITEMS_WITH_PHOTO}
    and (items.status <> 'removed' or items.hidden_at is not null or ${ITEM_IS_REPORTED})
  )
  or ${ON_A_BOOKING}
  or exists (select from messages where messages.photo_id = photos.id)
  or exists (
    select from reports
    where photos.owner_id in (reports.reporter_id, reports.target_user_id)
      and photos.id = any(reports.photo_ids)
  )
)`;
