import type { DateRange } from "@outlend/shared/rules/dates";
import { sql, type AliasableExpression, type Expression } from "kysely";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import type { BookingRow } from "./bookingRow";

/** A condition on a row with a start and an end date. */
export function overlaps({ startDate, endDate }: DateRange): Expression<boolean> {
  return sql<boolean>`(start_date <= ${endDate} and end_date >= ${startDate})`;
}

export const datesTaken = (): Refusal =>
  new Refusal("dates_taken", "Some of those days are already taken.");

export function datesAreTaken(itemId: string, range: DateRange): AliasableExpression<boolean> {
  return sql<boolean>`exists (select from blocks where item_id = ${itemId} and ${overlaps(range)})`;
}

export async function reserveDates({ db }: Context, booking: BookingRow): Promise<void> {
  const { id: bookingId, itemId, startDate, endDate } = booking;
  await db
    .insertInto("blocks")
    .values({ bookingId, itemId, startDate, endDate, reason: "booking" })
    .onConflict((conflict) => conflict.constraint("blocks_never_overlap").doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(datesTaken);
}

export async function freeDates({ db }: Context, booking: BookingRow): Promise<void> {
  await db.deleteFrom("blocks").where("bookingId", "=", booking.id).execute();
}
