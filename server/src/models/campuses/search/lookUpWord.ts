import type { CampusIndex, WordHits } from "./campusIndex";
import { meaningsOf } from "./meanings";

/** A word that hits more entries than this, such as "school", is worth remembering. */
const COMMON_FROM = 1000;

export function lookUpWord(index: CampusIndex, typed: string): WordHits {
  const remembered = index.commonWords.get(typed);
  if (remembered) return remembered;

  const hits: WordHits = new Map();
  for (const meaning of meaningsOf(index, typed)) {
    for (const { entry, covers, minTyped, cost } of meaning.postings) {
      if (typed.length < minTyped) continue;
      const hit = { covers, cost: cost + meaning.cost };
      const others = hits.get(entry);
      if (others) others.push(hit);
      else hits.set(entry, [hit]);
    }
  }
  if (hits.size > COMMON_FROM) index.commonWords.set(typed, hits);
  return hits;
}
