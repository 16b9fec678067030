import type { CampusIndex } from "./campusIndex";
import type { Entry, Hit, Posting } from "./entries";
import { meaningsOf } from "./meanings";
import { without, type WordSet } from "./wordSets";

export interface LookedUpWord {
  letters: number;
  /** The terms that it may stand for, each at its least cost. */
  costs: Map<Posting[], number>;
  occurrences: number;
}

export function lookUpWord(index: CampusIndex, typed: string): LookedUpWord {
  const costs = new Map<Posting[], number>();
  for (const { postings, cost } of meaningsOf(index, typed)) {
    costs.set(postings, Math.min(cost, costs.get(postings) ?? cost));
  }
  const occurrences = [...costs.keys()].reduce((sum, postings) => sum + postings.length, 0);
  return { letters: typed.length, costs, occurrences };
}

/** The cheapest hit on a word that no earlier typed word has taken; on a tie, the earliest. */
export function bestHit(word: LookedUpWord, entry: Entry, taken: WordSet): Hit | undefined {
  let best: Hit | undefined;
  for (const { term, covers, minTyped, cost: costInEntry } of entry.postings) {
    if (word.letters < minTyped || without(covers, taken) === 0) continue;
    const costOfTerm = word.costs.get(term);
    if (costOfTerm === undefined) continue;
    const cost = costOfTerm + costInEntry;
    if (!best || (cost - best.cost || covers - best.covers) < 0) best = { covers, cost };
  }
  return best;
}
