import type { Person } from "@outlend/shared/contracts/moderation/people";
import { dateAt } from "@outlend/shared/rules/dates";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";

/** A student, named by a column that holds their id, as one column of a larger query. */
export function personJson({ clock }: Context, idColumn: string): RawBuilder<Person> {
  const age = sql`date_part('year', age(${dateAt(clock.now(), "UTC")}::timestamp, person.dob))`;
  return sql`(
    select json_build_object(
      'id', person.id,
      'displayName', person.display_name,
      'email', case when person.deleted_at is null then person.email end,
      'age', case when person.deleted_at is null then ${age} end,
      'campusName', (select short_name from campuses where id = person.campus_id),
      'verification', person.verification,
      'suspended', person.suspended,
      'deleted', person.deleted_at is not null
    )
    from users as person where person.id = ${sql.ref(idColumn)}
  )`;
}
