import { sql, type Expression, type RawBuilder } from "kysely";

type UserId = string | Expression<string>;

/** A condition for a larger query: either of these two has blocked the other. */
export function blockedBetween(one: UserId, other: UserId): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from blocked_users
    where (blocker_id = ${one} and blocked_id = ${other})
       or (blocker_id = ${other} and blocked_id = ${one})
  )`;
}
