import { COLOURS, EVENT_TYPES } from "@outlend/shared/rules/lists";
import { swapsOf } from "@outlend/shared/rules/spelling";
import { GARMENTS, SYNONYMS } from "./clothingWords";
import { MAX_COMPLETIONS, type Neighbour, type TypedWord } from "./lookUpWords";
import { sizesCalled } from "./readPhrases";

/** These mean themselves: "red" is not the start of "reduced", nor "pink" a typo for "pine". */
const LIST_WORDS = new Set<string>([...COLOURS, ...EVENT_TYPES]);

/** Listers make typos too. A listed word is taken for one when a neighbour is this much commoner. */
const TYPO_RARITY = 300;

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

function meaningOf(stem: string): string {
  return GARMENTS.get(stem) ?? SYNONYMS.get(stem) ?? stem;
}

/** The tsquery terms, any one of which satisfies a typed word. */
function termsFor(typed: TypedWord): string[] {
  const { word, stem, uses, completions } = typed;
  const sizes = sizesCalled(word).map((size) => `'size:${size}'`);
  const asTyped = [meaningOf(stem), ...sizes];
  if (LIST_WORDS.has(word) || /^\d+$/.test(word)) return asTyped;

  const longer =
    completions.length < MAX_COMPLETIONS
      ? completions.filter((other) => other !== stem)
      : [`${word}:*`];
  const respelt = [...corrections(typed).map((other) => meaningOf(other.stem)), ...splitsOf(stem)];
  // A whole word isn't completed within descriptions, where "suit" would find "suitable".
  if (uses > 0) return [...asTyped, ...longer.map((other) => `^${other}`), ...respelt];
  if (longer.length > 0) return [...asTyped, ...longer.map(meaningOf)];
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

/**
 * A tsquery for each word that is needed, or one for both of "red or green". Words hold only
 * letters and digits.
 */
export function matchWords(typed: TypedWord[]): string[] {
  const telling = typed.filter((word) => !word.isStopWord);
  const words = telling.length > 0 ? telling : typed;

  const needs: string[][] = [];
  for (const [at, word] of words.entries()) {
    const followsOr = at > 0 && typed[typed.indexOf(word) - 1]?.word === "or";
    if (!followsOr) needs.push([]);
    needs
      .at(-1)
      ?.push(
        ...(coloursAGarment(word, words.slice(at + 1)) ? [`^${word.stem}`] : termsFor(word)),
        ...joined(words[at - 1], word),
        ...joined(word, words[at + 1]),
      );
  }
  return needs.map((terms) => [...new Set(terms)].join(" | "));
}
