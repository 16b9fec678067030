import type { CampusKind } from "@outlend/shared/contracts/campuses";
import { kilometresBetween } from "@outlend/shared/rules/distance";
import { invalidField, Refusal } from "../../../refusal";
import { campusKey } from "../campusKeys";
import { isPrimaryType, readCampusRow, type CampusRow } from "./readCampusRow";
import { readTable, type Field, type Headings } from "./readTable";

export interface ListOptions {
  /** For rows that don't tell their own kind. */
  kind?: CampusKind;
  headings?: Headings;
  skipPrimary?: boolean;
}

export interface CampusList {
  rows: CampusRow[];
  badRows: { line: number; name: string; problem: string }[];
  skipped: { primary: number; closed: number; repeated: number };
}

const SAME_SITE_KM = 1;

/** Sorts a CSV's rows into campuses, bad rows and rows left out on purpose. */
export function readCampusList(text: string, options: ListOptions = {}): CampusList {
  const { kind, headings = {}, skipPrimary } = options;
  const required: Field[] = ["name", "locality", "lat", "lng"];
  if (!kind || skipPrimary) required.push("kind");

  const rowsByKey = new Map<string, CampusRow>();
  const badRows: CampusList["badRows"] = [];
  const skipped = { primary: 0, closed: 0, repeated: 0 };

  function keep(row: CampusRow): void {
    const first = rowsByKey.get(campusKey(row));
    if (!first) rowsByKey.set(campusKey(row), row);
    else if (kilometresBetween(first, row) <= SAME_SITE_KM) skipped.repeated += 1;
    else throw invalidField("name", `Line ${first.line} has this name and place at another point.`);
  }

  for (const row of readTable(text, required, headings)) {
    try {
      if (/^(closed|proposed)/i.test(row.cells.status)) skipped.closed += 1;
      else if (skipPrimary && isPrimaryType(row.cells.kind)) skipped.primary += 1;
      else keep(readCampusRow(row, kind));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      badRows.push({ line: row.line, name: row.cells.name, problem: error.message });
    }
  }
  return { rows: [...rowsByKey.values()], badRows, skipped };
}
