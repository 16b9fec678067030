import { sql, type Expression, type RawBuilder } from "kysely";
import { blockedBetween } from "../safety/blockedBetween";

/** A condition for a larger query: this lister is active, and no block stands between the two. */
export function listerShownTo(viewerId: string, listerId: Expression<string>): RawBuilder<boolean> {
  return sql<boolean>`(
    exists (select from users where users.id = ${listerId} and not suspended and deleted_at is null)
    and not ${blockedBetween(viewerId, listerId)}
  )`;
}
