import type { CampusIndex } from "./campusIndex";
import { COST_WINDOW, COSTS } from "./costs";
import type { IndexedCampus } from "./entries";
import { lookUpWord, type Meaning } from "./lookUpWord";
import { matchWords, type EntryMatch } from "./matchWords";
import { readingsOf } from "./readings";

/** Each wanted campus's cheapest match, over all of its names and all readings of the query. */
export function matchCampuses(
  index: CampusIndex,
  query: string,
  wanted: (campus: IndexedCampus) => boolean,
): EntryMatch[] {
  const readings = readingsOf(index, query);
  const meanings = new Map<string, Meaning[]>();
  for (const word of new Set(readings.flat())) meanings.set(word, lookUpWord(index, word));

  const best = new Map<IndexedCampus, EntryMatch>();
  let lowestCost = Infinity;
  for (const words of readings) {
    for (const match of matchWords(words, (word) => meanings.get(word) ?? [])) {
      const { campus } = match.entry;
      if (words !== readings[0]) match.cost += COSTS.rewritten;
      if (match.cost > lowestCost + COST_WINDOW || !wanted(campus)) continue;
      if (match.cost < (best.get(campus)?.cost ?? Infinity)) best.set(campus, match);
      lowestCost = Math.min(lowestCost, match.cost);
    }
  }
  return [...best.values()].filter((match) => match.cost <= lowestCost + COST_WINDOW);
}
