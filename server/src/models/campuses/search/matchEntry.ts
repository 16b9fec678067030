import { COSTS } from "./costs";
import type { Entry, Term, Word } from "./entries";

export interface TypedWord {
  /** The cost of each term that it could stand for. */
  meanings: Map<string, number>;
  /** A generic word isn't, since "mckinnon high" should find McKinnon Secondary College. */
  required: boolean;
}

export interface EntryMatch {
  entry: Entry;
  /** The entry's words that were typed. */
  words: Word[];
  cost: number;
}

/** A long name isn't punished for every word of it. */
const MAX_UNTYPED_WORDS = 2;

/** The cheapest term for a typed word, among those that earlier words haven't taken. */
function cheapestTerm(entry: Entry, { meanings }: TypedWord, taken: Word[]): Term | undefined {
  let cheapest: Term | undefined;
  for (const { text, words, cost: costInEntry } of entry.terms) {
    const costOfMeaning = meanings.get(text);
    if (costOfMeaning === undefined || words.every((word) => taken.includes(word))) continue;
    const cost = costOfMeaning + costInEntry;
    if (!cheapest || cost < cheapest.cost) cheapest = { text, words, cost };
  }
  return cheapest;
}

function costOfUntypedWords({ tellingWords }: Entry, typed: Word[]): number {
  const untyped = tellingWords.filter((word) => !typed.includes(word)).length;
  if (untyped > 0 && untyped === tellingWords.length) return COSTS.untypedName;
  return COSTS.untypedWord * Math.min(untyped, MAX_UNTYPED_WORDS);
}

function costOfSkippedWords({ nameWords }: Entry, typed: Word[]): number {
  if (typed.length < 2) return 0;
  const wasTyped = nameWords.map((word) => typed.includes(word));
  const span = wasTyped.slice(wasTyped.indexOf(true), wasTyped.lastIndexOf(true));
  return COSTS.skippedWord * span.filter((was) => !was).length;
}

/** Gives each typed word a term of the entry, and adds up the costs. */
export function matchEntry(
  entry: Entry,
  typed: TypedWord[],
  costSoFar: number,
): EntryMatch | undefined {
  const words: Word[] = [];
  let cost = costSoFar;
  for (const word of typed) {
    const term = cheapestTerm(entry, word, words);
    if (term) words.push(...term.words);
    else if (word.required) return undefined;
    cost += term?.cost ?? COSTS.absentGenericWord;
  }
  cost += costOfUntypedWords(entry, words) + costOfSkippedWords(entry, words);
  return { entry, words, cost };
}
