import { kilometresBetween } from "@outlend/shared/rules/distance";
import type { Database } from "../../../db/connection";
import { campusKey, readRetiredKeys } from "../campusKeys";
import type { StoredCampus } from "../lockCampus";
import { isNearMatch } from "./isNearMatch";
import type { CampusRow } from "./readCampusRow";

export interface Match {
  row: CampusRow;
  campus: StoredCampus;
}

interface MatchedRows {
  exact: Match[];
  near: Match[];
  /** Rows for a campus that has since been renamed or merged. */
  retired: CampusRow[];
  unmatched: CampusRow[];
}

/** Pairs each row with at most one campus, the closest pairs first. */
function pairNearMatches(rows: CampusRow[], campuses: StoredCampus[]): Match[] {
  const gap = ({ row, campus }: Match): number => kilometresBetween(row, campus);
  const candidates = rows
    .flatMap((row) =>
      campuses.filter((campus) => isNearMatch(row, campus)).map((campus) => ({ row, campus })),
    )
    .sort((a, b) => gap(a) - gap(b));

  const paired = new Set<CampusRow | StoredCampus>();
  const matches: Match[] = [];
  for (const { row, campus } of candidates) {
    if (paired.has(row) || paired.has(campus)) continue;
    paired.add(row).add(campus);
    matches.push({ row, campus });
  }
  return matches.sort((a, b) => a.row.line - b.row.line);
}

/** Finds the listed campus, if any, that each row of a list is about. */
export async function matchRows(db: Database, rows: CampusRow[]): Promise<MatchedRows> {
  const listed = await db
    .selectFrom("campuses")
    .selectAll()
    .where("status", "=", "approved")
    .execute();
  const retiredKeys = await readRetiredKeys(db);
  const unclaimed = new Map(listed.map((campus) => [campusKey(campus), campus]));

  const exact: Match[] = [];
  const retired: CampusRow[] = [];
  const rest: CampusRow[] = [];
  for (const row of rows) {
    const key = campusKey(row);
    const campus = unclaimed.get(key);
    unclaimed.delete(key);
    if (campus) exact.push({ row, campus });
    else if (retiredKeys.has(key)) retired.push(row);
    else rest.push(row);
  }

  const near = pairNearMatches(rest, [...unclaimed.values()]);
  const nearRows = new Set(near.map((match) => match.row));
  return { exact, near, retired, unmatched: rest.filter((row) => !nearRows.has(row)) };
}
