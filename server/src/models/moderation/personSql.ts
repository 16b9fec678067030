import type { Person } from "@outlend/shared/contracts/moderation/people";
import { dateAt } from "@outlend/shared/rules/dates";
import { ADULT_AGE } from "@outlend/shared/rules/people";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";

export function ageFrom({ clock }: Context, dobColumn: string): RawBuilder<number> {
  return sql`date_part('year', age(${dateAt(clock.now(), "UTC")}::timestamp, ${sql.ref(dobColumn)}))`;
}

/** A student, named by a column that holds their id, as one column of a larger query. */
export function personJson(context: Context, idColumn: string): RawBuilder<Person> {
  return sql`(
    select json_build_object(
      'id', person.id,
      'displayName', person.display_name,
      'email', case when person.deleted_at is null then person.email end,
      'age', case when person.deleted_at is null then ${ageFrom(context, "person.dob")} end,
      'campusName', (select short_name from campuses where id = person.campus_id),
      'verification', person.verification,
      'suspended', person.suspended,
      'deleted', person.deleted_at is not null
    )
    from users as person where person.id = ${sql.ref(idColumn)}
  )`;
}

export function involvesUnder18(context: Context, ...idColumns: string[]): RawBuilder<boolean> {
  return sql`exists (
    select from users as person
    where person.id in (${sql.join(idColumns.map((column) => sql.ref(column)))})
      and ${ageFrom(context, "person.dob")} < ${ADULT_AGE}
  )`;
}
