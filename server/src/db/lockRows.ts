import type { Expression } from "kysely";
import type { Context } from "../context";

/**
 * Makes changes to these rows take turns, until the transaction ends. `ids` is a list or a subquery.
 *
 * So that no two transactions wait for each other, each takes its locks in this order:
 *
 * 1. `users`: all that it needs, in one call
 * 2. `stores`
 * 3. `items`: all that it needs, in one call. An item's lock stands for its bookings too.
 * 4. anything else
 *
 * It may skip a step, but never go back for a row that it doesn't hold. An update counts as a lock.
 * The one gap is a store or a campus that moves: PostgreSQL updates its items in any order.
 */
export async function lockRows(
  { db }: Context,
  table: "users" | "stores" | "items",
  ids: string[] | Expression<string>,
): Promise<void> {
  await db
    .selectFrom(table)
    .select("id")
    .where("id", "in", ids)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}
