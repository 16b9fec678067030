import { isDeepStrictEqual } from "node:util";
import type { Database } from "../../../db/connection";
import { retireKey } from "../campusKeys";
import { normalSpelling } from "../names";
import { addCampuses, shortNameFor } from "./addCampuses";
import { inListTransaction } from "./inListTransaction";
import { matchRows, type Match } from "./matchRows";
import type { CampusRow } from "./readCampusRow";

export interface ImportOutcome {
  added: number;
  updated: number;
  unchanged: number;
  /** Rows for a campus that was since edited by a moderator, renamed or merged. */
  overruled: number;
  /** Rows taken to be a campus that was listed under a slightly different name or suburb. */
  nearMatches: Match[];
}

/** Keeps what the row is silent on. Says whether anything changed. */
async function updateCampus(db: Database, { row, campus }: Match): Promise<boolean> {
  const { line: _line, ...details } = row;
  const ownShortName = campus.shortName === campus.name ? "" : campus.shortName;
  // Students may still search for it by the name that it had.
  const formerNames = normalSpelling(campus.name) === normalSpelling(row.name) ? [] : [campus.name];
  const changes = {
    ...details,
    shortName: row.shortName || ownShortName || shortNameFor(row),
    aliases: [...new Set([...campus.aliases, ...row.aliases, ...formerNames])],
    locality: row.locality || campus.locality,
    region: row.region || campus.region,
    prominence: row.prominence || campus.prominence,
    postcode: row.postcode || campus.postcode,
  };
  if (isDeepStrictEqual({ ...campus, ...changes }, { ...campus })) return false;
  await db.updateTable("campuses").set(changes).where("id", "=", campus.id).execute();
  return true;
}

/** Adds the campuses that are new, and updates in place those already listed. */
export function importCampuses(db: Database, rows: CampusRow[]): Promise<ImportOutcome> {
  return inListTransaction(db, async (tx) => {
    const { exact, near, retired, unmatched } = await matchRows(tx, rows);
    const counts = { updated: 0, unchanged: 0, overruled: retired.length };

    for (const { campus } of near) await retireKey(tx, campus);
    for (const match of [...exact, ...near]) {
      if (match.campus.moderated) counts.overruled += 1;
      else if (await updateCampus(tx, match)) counts.updated += 1;
      else counts.unchanged += 1;
    }
    await addCampuses(tx, unmatched);
    return { ...counts, added: unmatched.length, nearMatches: near };
  });
}
