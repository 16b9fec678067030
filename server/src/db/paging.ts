import { idSchema, type Page, type PageQuery } from "@outlend/shared/contracts/common";
import { sql, type SelectQueryBuilder, type StringReference } from "kysely";
import { z } from "zod";
import { invalidField } from "../refusal";

/** The position of a row in a list ordered by a time and then by id. */
export const timeAndId = z.tuple([
  z.coerce.date().min(new Date(0)).max(new Date("2200")),
  idSchema,
]);

/** Reads the position that `toPage` put in a cursor. */
export function readCursor<Position>(
  cursor: string | undefined,
  schema: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalidField("cursor", "That page link isn't valid.");
  }
}

/** Reads the rows for `toPage`, in a list whose cursor holds these two columns. */
export function readNewestFirst<Tables, From extends keyof Tables, Row>(
  list: SelectQueryBuilder<Tables, From, Row>,
  [time, id]: [StringReference<Tables, From>, StringReference<Tables, From>],
  { cursor, limit }: PageQuery,
): Promise<Row[]> {
  const position = readCursor(cursor, timeAndId);
  const rest = position
    ? list.where(sql<boolean>`(${sql.ref(time)}, ${sql.ref(id)}) < (${sql.join(position)})`)
    : list;
  return rest
    .orderBy(time, "desc")
    .orderBy(id, "desc")
    .limit(limit + 1)
    .execute();
}

/** Makes a page from a query that asked for `limit + 1` rows: the extra one says there is more. */
export function toPage<Row, Result>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  present: (row: Row) => Result,
): Page<Result> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    results: rows.slice(0, limit).map(present),
    nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString("base64url") : null,
  };
}
