import { COLOURS, EVENT_TYPES } from "@outlend/shared/rules/lists";
import { MAX_COMPLETIONS, type Neighbour, type TypedWord } from "./lookUpWords";
import { sizesCalled } from "./readPhrases";

/** These mean themselves: "red" is not the start of "reduced", nor "pink" a typo for "pine". */
const LIST_WORDS = new Set<string>([...COLOURS, ...EVENT_TYPES]);

/** Other names for what the fixed lists hold, each with the stem that it stands for. */
const SYNONYMS = new Map([
  ["gray", "grey"],
  ["maroon", "burgundi"],
  ["ivory", "cream"],
  ["prom", "formal"],
]);

/** Listers make typos too. A listed word is taken for one when a neighbour is this much commoner. */
const TYPO_RARITY = 300;

/** The word with each pair of neighbouring letters swapped. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );
}

/** What a misspelt word was meant to be: the likeliest kind of slip that explains it. */
function corrections({ word, stem, uses, neighbours }: TypedWord): Neighbour[] {
  if (word.length < 3 || /\d/.test(word)) return [];
  const swaps = [word, stem].flatMap(swapsOf);
  const slips: ((other: Neighbour) => boolean)[] = [
    (other) => swaps.includes(other.word),
    (other) => word.length >= 4 && other.edits === 1,
    (other) => word.length >= 7 && other.edits === 2,
    (other) => word.length >= 5 && other.editsToStart === 1,
    (other) => word.length >= 5 && swaps.some((swap) => other.word.startsWith(swap)),
  ];
  const likelier = neighbours.filter((other) => other.uses > uses * TYPO_RARITY);
  return slips.map((slip) => likelier.filter(slip)).find((found) => found.length > 0) ?? [];
}

/** The terms of `search_entries`, any one of which satisfies a typed word. */
function termsFor(typed: TypedWord): string[] {
  const { word, stem, uses, completions } = typed;
  const terms = [stem, SYNONYMS.get(word) ?? [], sizesCalled(word).map((size) => `'size:${size}'`)];
  if (LIST_WORDS.has(word) || /^\d+$/.test(word)) return terms.flat();

  // A whole word isn't completed within descriptions, where "suit" would find "suitable".
  const scope = uses > 0 ? "^" : "";
  const longer = completions.length < MAX_COMPLETIONS ? completions : [`${word}:*`];
  const isHalfTyped = uses === 0 && completions.length > 0;
  return [
    ...terms.flat(),
    ...longer.filter((other) => other !== stem).map((other) => scope + other),
    ...(isHalfTyped ? [] : corrections(typed).map((other) => other.stem)),
  ];
}

/** A tsquery that needs every word, in any order. Words hold only letters and digits. */
export function matchWords(words: TypedWord[]): string {
  const telling = words.filter((word) => !word.isStopWord);
  return (telling.length > 0 ? telling : words)
    .map((word) => `(${[...new Set(termsFor(word))].join(" | ")})`)
    .join(" & ");
}
