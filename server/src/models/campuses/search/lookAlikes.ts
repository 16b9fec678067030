import { plainWords } from "@outlend/shared/rules/spelling";
import { GENERIC_WORDS } from "../names";
import type { CampusIndex } from "./campusIndex";
import { COSTS } from "./costs";
import type { Entry } from "./entries";
import type { EntryMatch } from "./matchEntry";
import { trigramsOf } from "./terms";

/** A shorter query is like too many names by chance. */
const MIN_TRIGRAMS = 5;
/** The share of a query's letters that a name must hold. */
const MIN_LIKENESS = 0.5;
/** Keeps the runs that a typo makes up, which no name holds, from outweighing the rest. */
const MAX_RARITY = 4;

/**
 * The last resort, for a query too mangled to read word by word: names that share most of its
 * letter runs. Rare runs count for more, and "high school" not at all.
 */
export function findLookAlikes({ entryCount, trigrams }: CampusIndex, query: string): EntryMatch[] {
  const telling = plainWords(query).filter((word) => !GENERIC_WORDS.has(word));
  const typed = trigramsOf(telling.join(" "));
  if (typed.size < MIN_TRIGRAMS) return [];

  const shared = new Map<Entry, number>();
  let whole = 0;
  for (const trigram of typed) {
    const holders = trigrams.get(trigram) ?? [];
    const rarity = Math.min(Math.log((entryCount + 1) / holders.length), MAX_RARITY);
    whole += rarity;
    for (const entry of holders) shared.set(entry, (shared.get(entry) ?? 0) + rarity);
  }

  return [...shared]
    .filter(([, part]) => part / whole >= MIN_LIKENESS)
    .map(([entry, part]) => ({
      entry,
      covered: 0,
      cost: COSTS.typo + Math.round((1 - part / whole) * COSTS.absentWord),
    }));
}
