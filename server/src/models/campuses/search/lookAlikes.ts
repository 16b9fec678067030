import { GENERIC_WORDS } from "../names";
import { trigramsOf, type CampusIndex } from "./campusIndex";
import { COSTS } from "./costs";
import type { Entry } from "./entries";
import type { EntryMatch } from "./matchEntry";

/** A shorter query is like too many names by chance. */
const MIN_TRIGRAMS = 5;
/** The share of a query's trigrams that a name must hold. */
const MIN_LIKENESS = 0.5;

/** For a query too mangled to read word by word: the names that share most of its letter runs. */
export function findLookAlikes({ trigrams }: CampusIndex, words: string[]): EntryMatch[] {
  const typed = trigramsOf(words.filter((word) => !GENERIC_WORDS.has(word)));
  if (typed.size < MIN_TRIGRAMS) return [];

  const shared = new Map<Entry, number>();
  for (const trigram of typed) {
    for (const entry of trigrams.get(trigram) ?? []) {
      shared.set(entry, (shared.get(entry) ?? 0) + 1);
    }
  }
  return [...shared]
    .filter(([, count]) => count / typed.size >= MIN_LIKENESS)
    .map(([entry, count]) => ({
      entry,
      words: [],
      cost: COSTS.typo + COSTS.absentTrigram * (typed.size - count),
    }));
}
