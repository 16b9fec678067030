import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { Queue } from "@outlend/shared/contracts/moderation/overview";
import { sql, type Expression } from "kysely";
import { z } from "zod";
import type { Context } from "../../context";
import { readCursor, timeAndId, toPage } from "../../db/paging";

interface Listed {
  id: string;
  listedAt: string;
  involvesUnder18?: boolean;
}

/** A query for the rows of a staff list, in no order yet. */
export type ListRows<Row extends Listed> = Expression<Omit<Row, "listedAt"> & { listedAt: Date }>;

const positionSchema = z.object({ adultsOnly: z.boolean(), row: timeAndId });
type Position = z.infer<typeof positionSchema>;

const ORDERS = {
  oldest: {
    by: sql`listed_at, id`,
    after: ({ row }: Position) => sql`(listed_at, id) > (${sql.join(row)})`,
  },
  newest: {
    by: sql`listed_at desc, id desc`,
    after: ({ row }: Position) => sql`(listed_at, id) < (${sql.join(row)})`,
  },
  under18ThenOldest: {
    by: sql`not involves_under18, listed_at, id`,
    after: ({ adultsOnly, row }: Position) =>
      sql`(not involves_under18, listed_at, id) > (${adultsOnly}, ${sql.join(row)})`,
  },
};

export async function readList<Row extends Listed>(
  { db }: Context,
  list: ListRows<Row>,
  order: keyof typeof ORDERS,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const { by, after } = ORDERS[order];
  const position = readCursor(cursor, positionSchema);
  const { rows } = await sql<Omit<Listed, "listedAt"> & { listedAt: Date }>`
    select * from ${list} as list
    where ${position ? after(position) : true}
    order by ${by} limit ${limit + 1}`.execute(db);

  return toPage(
    rows,
    limit,
    (row): Position => ({ adultsOnly: !row.involvesUnder18, row: [row.listedAt, row.id] }),
    (row) => ({ ...row, listedAt: row.listedAt.toISOString() }) as Row,
  );
}

export async function measureQueue({ db }: Context, list: ListRows<Listed>): Promise<Queue> {
  const { size, oldestAt } = await db
    .selectFrom(sql`${list}`.as("list"))
    .select([sql<number>`count(*)`.as("size"), sql<Date | null>`min(listed_at)`.as("oldestAt")])
    .executeTakeFirstOrThrow();
  return { size, oldestAt: oldestAt?.toISOString() ?? null };
}
