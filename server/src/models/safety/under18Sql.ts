import { dateAt } from "@outlend/shared/rules/dates";
import { ADULT_AGE } from "@outlend/shared/rules/people";
import { sql, type Expression, type RawBuilder } from "kysely";
import type { Context } from "../../context";

/** A condition on `users`. */
export function userIsUnder18({ clock }: Context): RawBuilder<boolean> {
  const today = dateAt(clock.now(), "UTC");
  return sql`users.dob > ${today}::date - make_interval(years => ${ADULT_AGE})`;
}

/** Each user is given as an id, or as a column that holds one. */
export function anyUnder18(
  context: Context,
  userIds: (string | Expression<string>)[],
): RawBuilder<boolean> {
  return sql`exists (
    select from users where users.id in (${sql.join(userIds)}) and ${userIsUnder18(context)}
  )`;
}
