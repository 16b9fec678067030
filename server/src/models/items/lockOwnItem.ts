import type { Selectable } from "kysely";
import type { Context } from "../../context";
import type { DB } from "../../db/tables.generated";
import { notFound } from "../../refusal";

export type ItemRow = Selectable<DB["items"]>;

export function lockOwnItem({ db }: Context, userId: string, itemId: string): Promise<ItemRow> {
  return db
    .selectFrom("items")
    .selectAll()
    .where("id", "=", itemId)
    .where("listerId", "=", userId)
    .where("status", "<>", "removed")
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound("item"));
}
