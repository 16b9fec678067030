import type { Database } from "../../../db/connection";
import { splitName } from "../names";
import type { CampusRow } from "./readCampusRow";

/** Keeps a statement well under PostgreSQL's limit on parameters. */
const ROWS_PER_INSERT = 1000;

/** The list's own, or else "UOW Liverpool" for a branch of a university known as UOW. */
export function shortNameFor({ name, shortName, aliases }: CampusRow): string {
  const { branch } = splitName(name);
  const acronym = aliases.find((alias) => /^\p{Lu}{2,5}$/u.test(alias));
  const derived = acronym && branch ? `${acronym} ${branch}` : name;
  return shortName || (derived.length < name.length ? derived : name);
}

export async function addCampuses(db: Database, rows: CampusRow[]): Promise<void> {
  const campuses = rows.map((row) => {
    const { line: _line, ...details } = row;
    return { ...details, shortName: shortNameFor(row) };
  });
  for (let from = 0; from < campuses.length; from += ROWS_PER_INSERT) {
    await db
      .insertInto("campuses")
      .values(campuses.slice(from, from + ROWS_PER_INSERT))
      .execute();
  }
}
