import type { CampusIndex } from "./campusIndex";
import { COST_WINDOW, DOUBTFUL_COST } from "./costs";
import type { Entry, IndexedCampus } from "./entries";
import { findLookAlikes } from "./lookAlikes";
import { matchEntry, toReading, type EntryMatch, type Reading } from "./matchEntry";
import { readingsOf } from "./readings";

/**
 * The entries worth a closer look, in the index's order. An entry that lacks all of a reading's
 * rarest words already lacks too much, so the commoner words needn't be gone through.
 */
function candidatesFor({ entries }: CampusIndex, readings: Reading[]): Entry[] {
  const isCandidate = new Uint8Array(entries.length);
  for (const { words, maxAbsentWeight } of readings) {
    const rarestFirst = words
      .filter((word) => word.weight > 0)
      .sort((a, b) => a.hits.entryNumbers.length - b.hits.entryNumbers.length);
    let weightSoFar = 0;
    for (const { hits, weight } of rarestFirst) {
      if (weightSoFar > maxAbsentWeight) break;
      for (const number of hits.entryNumbers) isCandidate[number] = 1;
      weightSoFar += weight;
    }
  }
  return entries.filter((_, number) => isCandidate[number]);
}

/** Each wanted campus's cheapest match, over all of its names and all readings of the query. */
function matchByWords(
  index: CampusIndex,
  query: string,
  wanted: (campus: IndexedCampus) => boolean,
): EntryMatch[] {
  const readings = readingsOf(index, query).map((words, at) => toReading(index, words, at === 0));

  const matches: EntryMatch[] = [];
  let maxCost = Infinity;
  for (const entry of candidatesFor(index, readings)) {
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
