import type { CampusIndex, WordHits } from "./campusIndex";
import { meaningsOf } from "./meanings";

/** A word that hits more entries than this, such as "school", is worth remembering. */
const COMMON_FROM = 1000;

export function lookUpWord(index: CampusIndex, typed: string): WordHits {
  const remembered = index.commonWords.get(typed);
  if (remembered) return remembered;

  const hits: WordHits = { byEntry: new Array(index.entries.length), entryNumbers: [] };
  for (const meaning of meaningsOf(index, typed)) {
    for (const { entryNumber, covers, minTyped, cost } of meaning.postings) {
      if (typed.length < minTyped) continue;
      const next = hits.byEntry[entryNumber];
      hits.byEntry[entryNumber] = { covers, cost: cost + meaning.cost, next };
      if (!next) hits.entryNumbers.push(entryNumber);
    }
  }
  if (hits.entryNumbers.length > COMMON_FROM) index.commonWords.set(typed, hits);
  return hits;
}
