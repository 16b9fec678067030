import type { CampusDetails } from "@outlend/shared/contracts/campuses";
import { kilometresBetween } from "@outlend/shared/rules/distance";
import type { ImportOutcome } from "../models/campuses/lists/importCampuses";
import type { CampusList } from "../models/campuses/lists/readCampusList";

const describeCampus = ({ name, locality }: CampusDetails): string => `"${name}" (${locality})`;

/** A line for each near match and each bad row, then the totals. */
export function describeImport({ badRows, skipped }: CampusList, outcome: ImportOutcome): string {
  const nearMatches = outcome.nearMatches.map(({ row, campus }) => {
    const km = kilometresBetween(row, campus).toFixed(1);
    return `Line ${row.line}: took ${describeCampus(row)} to be ${describeCampus(campus)}, ${km} km away.`;
  });
  const problems = badRows.map(
    ({ line, name, problem }) => `Line ${line}: "${name}" was not imported. ${problem}`,
  );
  const leftOut = Object.entries({
    "Bad rows": badRows.length,
    "Primary schools left out": skipped.primary,
    "Closed or proposed campuses left out": skipped.closed,
    "Repeated rows left out": skipped.repeated,
    "Left alone because they were since edited, renamed or merged": outcome.overruled,
  })
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${label}: ${count}.`);

  const totals = `Added ${outcome.added}, updated ${outcome.updated}, unchanged ${outcome.unchanged}.`;
  return [...nearMatches, ...problems, totals, ...leftOut].join("\n");
}
