import { plainWords } from "@outlend/shared/rules/spelling";
import type { CampusIndex } from "./campusIndex";
import { COST_WINDOW, DOUBTFUL_COST } from "./costs";
import type { Entry, IndexedCampus } from "./entries";
import { findLookAlikes } from "./lookAlikes";
import { matchEntry, toReading, type EntryMatch, type Reading } from "./matchEntry";
import { readingsOf } from "./readings";

/**
 * The entries worth a closer look. An entry that lacks all of the rarest words already lacks too
 * much, so the commoner words needn't be gone through.
 */
function candidatesFor({ words, maxAbsentWeight }: Reading): Set<Entry> {
  const rarestFirst = words
    .filter((word) => word.weight > 0)
    .sort((a, b) => a.lookedUp.occurrences - b.lookedUp.occurrences);
  const candidates = new Set<Entry>();
  let weightSoFar = 0;
  for (const { lookedUp, weight } of rarestFirst) {
    if (weightSoFar > maxAbsentWeight) break;
    for (const postings of lookedUp.costs.keys()) {
      for (const { entry } of postings) candidates.add(entry);
    }
    weightSoFar += weight;
  }
  return candidates;
}

/** The matches, over all readings of the query, that come close to the cheapest. */
function matchByWords(
  index: CampusIndex,
  query: string,
  wanted: (campus: IndexedCampus) => boolean,
): EntryMatch[] {
  const readings = readingsOf(index, query).map((words, at) => toReading(index, words, at === 0));

  const matches: EntryMatch[] = [];
  let maxCost = Infinity;
  for (const reading of readings) {
    for (const entry of candidatesFor(reading)) {
      const match = matchEntry(entry, reading, maxCost);
      if (!match || !wanted(entry.campus)) continue;
      matches.push(match);
      maxCost = Math.min(maxCost, match.cost + COST_WINDOW);
    }
  }
  return matches.filter((match) => match.cost <= maxCost);
}

function cheapestOfEachCampus(matches: EntryMatch[]): EntryMatch[] {
  const cheapest = new Map<IndexedCampus, EntryMatch>();
  for (const match of matches) {
    const rival = cheapest.get(match.entry.campus);
    if (!rival || match.cost < rival.cost) cheapest.set(match.entry.campus, match);
  }
  return [...cheapest.values()];
}

/** The campuses that a query may mean, each once, in no order. */
export function matchCampuses(
  index: CampusIndex,
  query: string,
  wanted: (campus: IndexedCampus) => boolean,
): EntryMatch[] {
  const byWords = matchByWords(index, query, wanted);
  const doubtful = byWords.every((match) => match.cost >= DOUBTFUL_COST);
  const lookAlikes = doubtful ? findLookAlikes(index, query) : [];
  const matches = [...byWords, ...lookAlikes.filter(({ entry }) => wanted(entry.campus))];
  if (matches.length > 0) return cheapestOfEachCampus(matches);

  // The query may end in a suburb other than the one that the campus is listed under.
  const withoutLastWord = plainWords(query).slice(0, -1).join(" ");
  return cheapestOfEachCampus(matchByWords(index, withoutLastWord, wanted));
}
