import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Database } from "../../db/connection";
import { DATA_FOLDER } from "../../paths";
import { addCampuses } from "./lists/addCampuses";
import { inListTransaction } from "./lists/inListTransaction";
import { matchRows } from "./lists/matchRows";
import { readCampusList, type CampusList } from "./lists/readCampusList";

export async function readBundledCampuses(): Promise<CampusList> {
  return readCampusList(await readFile(path.join(DATA_FOLDER, "campuses.csv"), "utf8"));
}

/**
 * Adds the bundled campuses that the database has never had, and gives their number. The list is
 * approximate, so it never changes a campus that is already there.
 */
export async function loadBundledCampuses(db: Database): Promise<number> {
  const { rows } = await readBundledCampuses();
  return inListTransaction(db, async (tx) => {
    const { unmatched } = await matchRows(tx, rows);
    await addCampuses(tx, unmatched);
    return unmatched.length;
  });
}
