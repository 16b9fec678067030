import { sql, type RawBuilder } from "kysely";

/**
 * The same condition, written so that the planner expects nearly every row to pass. Its own guess
 * is a half or a third, and it then joins a city's items one at a time.
 */
export function usuallyTrue(condition: RawBuilder<boolean>): RawBuilder<boolean> {
  return sql`(${condition})::int <> 0`;
}
