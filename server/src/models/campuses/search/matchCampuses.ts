import type { CampusIndex } from "./campusIndex";
import { COST_WINDOW, COSTS } from "./costs";
import type { IndexedCampus } from "./entries";
import { matchEntry, toReading, type EntryMatch } from "./matchEntry";
import { readingsOf } from "./readings";

/** Each wanted campus's cheapest match, over all of its names and all readings of the query. */
export function matchCampuses(
  index: CampusIndex,
  query: string,
  wanted: (campus: IndexedCampus) => boolean,
): EntryMatch[] {
  const readings = readingsOf(index, query).map((words, at) =>
    toReading(index, words, at === 0 ? 0 : COSTS.rewritten),
  );

  const matches: EntryMatch[] = [];
  let maxCost = Infinity;
  for (const entry of index.entries) {
    for (const reading of readings) {
      const match = matchEntry(entry, reading, maxCost);
      if (!match || !wanted(entry.campus)) continue;
      maxCost = Math.min(maxCost, match.cost + COST_WINDOW);

      // A campus's entries are next to each other in the index.
      const previous = matches.at(-1);
      if (previous?.entry.campus !== entry.campus) matches.push(match);
      else if (match.cost < previous.cost) matches[matches.length - 1] = match;
    }
  }
  return matches.filter((match) => match.cost <= maxCost);
}
