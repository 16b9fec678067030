import { sql, type RawBuilder } from "kysely";
import { readCursor, timeAndId } from "../../db/paging";

/** A condition for a list of items, newest first: those that come after the cursor. */
export function createdBefore(cursor: string | undefined): RawBuilder<boolean> {
  const position = readCursor(cursor, timeAndId);
  return position ? sql`(items.created_at, items.id) < (${sql.join(position)})` : sql`true`;
}
