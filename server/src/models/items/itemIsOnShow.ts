import { sql } from "kysely";

/** A condition on `items`: borrowers can open it, even if it is paused. */
export const ITEM_IS_ON_SHOW = sql<boolean>`(
  items.status in ('live', 'paused') and items.hidden_at is null
)`;
