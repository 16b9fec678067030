import { parse } from "csv-parse/sync";
import { readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

/** The rows of one of the CSV files in data/, each checked against the schema. */
export function readRows<Row>(fileName: string, schema: z.ZodType<Row>): Row[] {
  const rows = parse(readFileSync(path.join(__dirname, "data", fileName)), { columns: true });
  return rows.map((row, index) => {
    const { data, error } = schema.safeParse(row);
    if (error) throw new Error(`${fileName}, line ${index + 2}: ${z.prettifyError(error)}`);
    return data;
  });
}
