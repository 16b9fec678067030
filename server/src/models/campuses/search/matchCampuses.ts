import type { CampusIndex } from "./campusIndex";
import { COST_WINDOW, COSTS, DOUBTFUL_COST } from "./costs";
import type { IndexedCampus } from "./entries";
import { findLookAlikes } from "./lookAlikes";
import { matchEntry, toReading, type EntryMatch } from "./matchEntry";
import { readingsOf } from "./readings";

/** Each wanted campus's cheapest match, over all of its names and all readings of the query. */
function matchByWords(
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

/** The campuses that a query may mean, each once, in no order. */
export function matchCampuses(
  index: CampusIndex,
  query: string,
  wanted: (campus: IndexedCampus) => boolean,
): EntryMatch[] {
  const byWords = matchByWords(index, query, wanted);
  if (byWords.some((match) => match.cost < DOUBTFUL_COST)) return byWords;

  const lookAlikes = findLookAlikes(index, query).filter(({ entry }) => wanted(entry.campus));
  const dearestFirst = [...byWords, ...lookAlikes].sort((a, b) => b.cost - a.cost);
  return [...new Map(dearestFirst.map((match) => [match.entry.campus, match])).values()];
}
