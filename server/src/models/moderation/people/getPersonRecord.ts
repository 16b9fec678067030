import type { PersonRecord } from "@outlend/shared/contracts/moderation/people";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../../context";
import { notFound } from "../../../refusal";
import { hasParty } from "../../bookings/bookingRow";
import { personJson } from "../personSql";

const count = (rows: RawBuilder<unknown>): RawBuilder<number> =>
  sql`(select count(*) from ${rows})`;

export async function getPersonRecord(context: Context, id: string): Promise<PersonRecord> {
  const against = sql`reports where target_user_id = ${id}`;
  const { createdAt, ...record } = await context.db
    .selectFrom("users")
    .select([
      "createdAt",
      "ratingAvg",
      "ratingCount",
      personJson(context, "users.id").as("person"),
      count(sql`bookings where ${hasParty(id)}`).as("bookings"),
      count(sql`${against} and booking_id is null`).as("reportsAgainst"),
      count(sql`bookings where id in (select booking_id from ${against})`).as("disputesAgainst"),
      count(sql`reports where reporter_id = ${id}`).as("reportsMade"),
      count(sql`messages where flagged and sender_id = ${id}`).as("flaggedMessages"),
      count(sql`audit_log where action = 'suspend_user' and user_ids @> ${[id]}`).as("suspensions"),
    ])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("account"));
  return { ...record, joinedAt: createdAt.toISOString() };
}
