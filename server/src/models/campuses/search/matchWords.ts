import { GENERIC_WORDS } from "../names";
import { costOfFit } from "./costOfFit";
import { COSTS } from "./costs";
import type { Entry } from "./entries";
import type { Meaning } from "./lookUpWord";
import { without, type WordSet } from "./wordSets";

export interface EntryMatch {
  entry: Entry;
  covered: WordSet;
  cost: number;
}

interface TypedWord {
  text: string;
  position: number;
  /** Its share of what the query is about. An entry must match half of the whole. */
  weight: number;
  costIfAbsent: number;
}

/** For each typed word, what it covers in one entry and at what cost. */
interface Progress {
  covers: WordSet[];
  costs: number[];
}

/** Heaviest first, so that "brisbane b" spends "brisbane" before "b" looks for a word. */
function weigh(words: string[]): TypedWord[] {
  const allGeneric = words.every((word) => GENERIC_WORDS.has(word));
  return words
    .map((text, position) =>
      GENERIC_WORDS.has(text) && !allGeneric
        ? { text, position, weight: 0, costIfAbsent: COSTS.absentGenericWord }
        : { text, position, weight: text.length, costIfAbsent: COSTS.absentWord },
    )
    .sort((a, b) => b.text.length - a.text.length);
}

const union = (sets: WordSet[]): WordSet => sets.reduce((all, set) => all | set, 0);

function conclude(entry: Entry, { covers, costs }: Progress): EntryMatch {
  const covered = union(covers);
  const cost = costs.reduce((sum, one) => sum + one, costOfFit(entry, covered, covers));
  const exact = cost === 0 && without(entry.title, covered) === 0;
  return { entry, covered, cost: exact ? 0 : cost + COSTS.inexact };
}

/** The entries that match one reading of a query. No two typed words claim the same word. */
export function matchWords(words: string[], lookUp: (word: string) => Meaning[]): EntryMatch[] {
  const typed = weigh(words);
  const weightOf = (some: TypedWord[]): number => some.reduce((sum, word) => sum + word.weight, 0);
  const enough = weightOf(typed) / 2;
  const noCovers = words.map(() => 0);
  const absentCosts: number[] = [...noCovers];
  for (const word of typed) absentCosts[word.position] = word.costIfAbsent;

  const found = new Map<Entry, Progress>();
  for (const [turn, { text, weight }] of typed.entries()) {
    if (weight === 0 || weightOf(typed.slice(turn)) < enough) continue;
    for (const { postings } of lookUp(text)) {
      for (const { entry } of postings) {
        if (!found.has(entry))
          found.set(entry, { covers: noCovers.slice(), costs: absentCosts.slice() });
      }
    }
  }

  for (const { text, position } of typed) {
    for (const meaning of lookUp(text)) {
      for (const posting of meaning.postings) {
        const progress = text.length >= posting.minTyped && found.get(posting.entry);
        const cost = meaning.cost + posting.cost;
        if (!progress || cost >= (progress.costs[position] ?? 0)) continue;
        const taken = without(union(progress.covers), progress.covers[position] ?? 0);
        if (without(posting.covers, taken) === 0) continue;
        progress.covers[position] = without(posting.covers, taken);
        progress.costs[position] = cost;
      }
    }
  }

  const matches: EntryMatch[] = [];
  for (const [entry, progress] of found) {
    const matched = typed.filter((word) => progress.covers[word.position] !== 0);
    if (weightOf(matched) >= enough) matches.push(conclude(entry, progress));
  }
  return matches;
}
