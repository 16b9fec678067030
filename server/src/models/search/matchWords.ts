import { COLOURS, EVENT_TYPES } from "@outlend/shared/rules/lists";
import { GARMENTS, SYNONYMS } from "./clothingWords";
import { MAX_COMPLETIONS, type Neighbour, type TypedWord } from "./lookUpWords";
import { sizesCalled } from "./readPhrases";

/** These mean themselves: "red" is not the start of "reduced", nor "pink" a typo for "pine". */
const LIST_WORDS = new Set<string>([...COLOURS, ...EVENT_TYPES]);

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

/** "minidress" as "min & idress", "mini & dress" and so on. */
function splitsOf(word: string): string[] {
  if (!/^[a-z]{6,20}$/.test(word)) return [];
  const cuts = Array.from({ length: word.length - 5 }, (_, cut) => cut + 3);
  return cuts.map((cut) => `${word.slice(0, cut)} & ${word.slice(cut)}`);
}

function withOtherNames(stem: string): string[] {
  return [stem, ...(GARMENTS.get(stem) ?? SYNONYMS.get(stem) ?? [])];
}

/** The tsquery terms, any one of which satisfies a typed word. */
function termsFor(typed: TypedWord): string[] {
  const { word, stem, uses, completions } = typed;
  const sizes = sizesCalled(word).map((size) => `'size:${size}'`);
  const asTyped = [...withOtherNames(stem), ...sizes];
  if (LIST_WORDS.has(word) || /^\d+$/.test(word)) return asTyped;

  const longer =
    completions.length < MAX_COMPLETIONS
      ? completions.filter((other) => other !== stem)
      : [`${word}:*`];
  const respelt = [
    ...corrections(typed).flatMap((other) => withOtherNames(other.stem)),
    ...splitsOf(stem),
  ];
  // A whole word isn't completed within descriptions, where "suit" would find "suitable".
  if (uses > 0) return [...asTyped, ...longer.map((other) => `^${other}`), ...respelt];
  if (longer.length > 0) return [...asTyped, ...longer.flatMap(withOtherNames)];
  return [...asTyped, ...respelt];
}

/** "black suit" asks for a suit that is black, not one whose description mentions black lapels. */
function coloursAGarment({ word }: TypedWord, following: TypedWord[]): boolean {
  return (
    COLOURS.some((colour) => colour === word) && following.some(({ stem }) => GARMENTS.has(stem))
  );
}

/** "ball gown" may be listed as "ballgown". */
function joined(first?: TypedWord, second?: TypedWord): string[] {
  return first && second ? [first.word + second.stem] : [];
}

/** A tsquery that needs every word, in any order. Words hold only letters and digits. */
export function matchWords(typed: TypedWord[]): string {
  const telling = typed.filter((word) => !word.isStopWord);
  return (telling.length > 0 ? telling : typed)
    .map((word, at, words) => [
      ...(coloursAGarment(word, words.slice(at + 1)) ? [`^${word.stem}`] : termsFor(word)),
      ...joined(words[at - 1], word),
      ...joined(word, words[at + 1]),
    ])
    .map((terms) => `(${[...new Set(terms)].join(" | ")})`)
    .join(" & ");
}
