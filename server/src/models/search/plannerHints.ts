import { sql, type RawBuilder } from "kysely";

// Neither of these changes what a query returns, only the plan that PostgreSQL chooses for it.

/**
 * The same condition, written so that the planner expects nearly every row to pass. Its own guess
 * is a half or a third, and it then joins a city's items one at a time.
 */
export function usuallyTrue(condition: RawBuilder<boolean>): RawBuilder<boolean> {
  return sql`(${condition})::int <> 0`;
}

/** The same subquery, run as it is written: `offset 0` keeps it from merging with the outer query. */
export function unmerged<Row>(query: RawBuilder<Row>): RawBuilder<Row> {
  return sql`(${query} offset 0)`;
}
