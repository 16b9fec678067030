import { idSchema, type Page } from "@outlend/shared/contracts/common";
import type { ListedPerson, PeopleQuery } from "@outlend/shared/contracts/moderation/people";
import { sql, type Expression } from "kysely";
import type { Context } from "../../../context";
import { userIsUnder18 } from "../../safety/under18Sql";
import { readList } from "../lists";
import { personJson } from "../personSql";

/** The index holds runs of three letters, so it can find fewer only at the start of a word. */
function patternFor(word: string): string {
  const literally = word.replace(/[\\%_]/g, "\\$&");
  return word.length < 3 ? `% ${literally}%` : `%${literally}%`;
}

/** Each word must be somewhere in the name or the email, as the index users_by_words has them. */
function conditionsFor(q: string): Expression<boolean>[] {
  if (idSchema.safeParse(q).success) return [sql`id = ${q}`];
  return (q.match(/\S+/g) ?? []).map(
    (word) => sql`' ' || display_name || ' ' || email ilike ${patternFor(word)}`,
  );
}

export function listPeople(context: Context, query: PeopleQuery): Promise<Page<ListedPerson>> {
  const people = context.db
    .selectFrom("users")
    .select(["id", "createdAt as listedAt", personJson(context, "users.id").as("person")])
    .where("deletedAt", "is", null)
    .where((eb) => eb.and(conditionsFor(query.q)))
    .$if(query.group === "suspended", (all) => all.where("suspended", "=", true))
    .$if(query.group === "under18", (all) => all.where(userIsUnder18(context)));
  return readList<ListedPerson>(context, people, "newest", query);
}
