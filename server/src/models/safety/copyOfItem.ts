import { sql } from "kysely";
import type { Context } from "../../context";

/** The columns of a report that hold a listing as it was, so that editing it hides nothing. */
interface ItemCopy {
  itemHeading: string;
  itemText: string;
  photoIds: string[];
}

export function copyOfItem({ db }: Context, itemId: string): Promise<ItemCopy> {
  return db
    .selectFrom("items")
    .select([
      sql<string>`concat_ws(' · ', title, nullif(label, ''))`.as("itemHeading"),
      sql<string>`concat_ws(chr(10), description, nullif(care_note, ''))`.as("itemText"),
      "photoIds",
    ])
    .where("id", "=", itemId)
    .executeTakeFirstOrThrow();
}
