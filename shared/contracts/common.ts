import { z } from "zod";
import { plainMessage } from "./plainMessage";

// The server, the phone and the admin all load this file, so none shows zod's own wording.
z.config({ customError: plainMessage });

export const idSchema = z.uuid("That isn't a valid id.").toLowerCase();
export const idParams = z.object({ id: idSchema });

export const dateSchema = z.iso
  .date("Use a real date, written as YYYY-MM-DD.")
  .refine((date) => date >= "1900" && date < "2200", "Check the year.");
export const timestampSchema = z.iso.datetime();

export const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine((range) => range.startDate <= range.endDate, {
    path: ["endDate"],
    message: "The last day can't be before the first.",
  });

export const minorSchema = z.int().min(0);

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Anything a person types, trimmed. Use it for every string that reaches the database. */
export function typedText(maxLength: number): z.ZodString {
  return z
    .string("Fill this in.")
    .trim()
    .max(maxLength, { message: `Keep it to ${maxLength} characters.`, abort: true })
    .refine((text) => !UNSTORABLE.test(text), "That has a character we can't save.");
}

export const emailSchema = typedText(254)
  .toLowerCase()
  .pipe(z.email("Enter an email address, like you@example.com."));

/** A number in a query string. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number> {
  return z.coerce.number<number>("That should be a number.").pipe(schema);
}

/** A query parameter that may be given once or many times. */
export function repeatable<Value extends z.ZodType>(
  value: Value,
): z.ZodType<z.output<Value>[], z.input<Value>[]> {
  return z.preprocess((given: z.input<Value>[]) => [given].flat(), z.array(value).max(50));
}

const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 50;

const LIMIT_MESSAGE = `Ask for 1 to ${MAX_PAGE_SIZE} results at a time.`;
const pageSize = z.int(LIMIT_MESSAGE).min(1, LIMIT_MESSAGE).max(MAX_PAGE_SIZE, LIMIT_MESSAGE);

export const pageQuery = z.object({
  cursor: z.base64url("That page link isn't valid.").max(500).optional(),
  limit: queryNumber(pageSize).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Result> {
  results: Result[];
  nextCursor: string | null;
}

export function pageOf<Result extends z.ZodType>(
  result: Result,
): z.ZodObject<{ results: z.ZodArray<Result>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ results: z.array(result), nextCursor: z.string().nullable() });
}
