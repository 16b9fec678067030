import { GENERIC_WORDS } from "../names";
import type { CampusIndex } from "./campusIndex";
import { costOfFit } from "./costOfFit";
import { COSTS } from "./costs";
import type { Entry } from "./entries";
import { bestHit, lookUpWord, type LookedUpWord } from "./lookUpWord";
import { firstOf, without, type WordSet } from "./wordSets";

export interface EntryMatch {
  entry: Entry;
  covered: WordSet;
  cost: number;
}

interface TypedWord {
  lookedUp: LookedUpWord;
  /** Its share of what the query is about. */
  weight: number;
  costIfAbsent: number;
}

/** One way to read a query, looked up and ready to hold against each entry. */
export interface Reading {
  words: TypedWord[];
  maxAbsentWeight: number;
  cost: number;
}

export function toReading(index: CampusIndex, texts: string[], asTyped: boolean): Reading {
  const allGeneric = texts.every((text) => GENERIC_WORDS.has(text));
  const words = texts.map((text) => {
    const optional = GENERIC_WORDS.has(text) && !allGeneric;
    return {
      lookedUp: lookUpWord(index, text),
      weight: optional ? 0 : text.length,
      costIfAbsent: optional ? COSTS.absentGenericWord : COSTS.absentWord,
    };
  });
  const weight = words.reduce((sum, word) => sum + word.weight, 0);
  // A rewritten query is already a guess, so all of it must match.
  return asTyped
    ? { words, cost: 0, maxAbsentWeight: weight / 2 }
    : { words, cost: COSTS.rewritten, maxAbsentWeight: 0 };
}

/** No match if too much of the query is absent, or if it costs more than `maxCost`. */
export function matchEntry(
  entry: Entry,
  reading: Reading,
  maxCost: number,
): EntryMatch | undefined {
  let covered = 0;
  let cost = reading.cost;
  let absentWeight = 0;
  let lastInTitle = 0;
  let outOfOrder = false;

  for (const word of reading.words) {
    const hit = bestHit(word.lookedUp, entry, covered);
    cost += hit ? hit.cost : word.costIfAbsent;
    absentWeight += hit ? 0 : word.weight;
    if (cost > maxCost || absentWeight > reading.maxAbsentWeight) return undefined;
    if (!hit) continue;

    const inTitle = firstOf(without(hit.covers, covered) & entry.title);
    covered |= hit.covers;
    outOfOrder ||= inTitle !== 0 && inTitle < lastInTitle;
    lastInTitle = inTitle || lastInTitle;
  }

  cost += costOfFit(entry, covered) + (outOfOrder ? COSTS.outOfOrder : 0);
  const exact = cost === reading.cost && without(entry.title, covered) === 0;
  return { entry, covered, cost: exact ? cost : cost + COSTS.inexact };
}
