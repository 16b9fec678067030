import { plainWords } from "@outlend/shared/rules/spelling";
import { FILLER_WORDS, GENERIC_WORDS, spellingsOf } from "../names";
import type { Phrase } from "./entries";
import { wordsAt, type WordSet } from "./wordSets";

/** Something that a student might type for one or more of an entry's words. */
export interface Term {
  text: string;
  covers: WordSet;
  /** How much of it must be typed: "lat" reaches into both words of La Trobe, and "la" doesn't. */
  minTyped: number;
}

type Words = Phrase["words"];

const withoutFillers = (words: Words): Words => words.filter(({ text }) => !FILLER_WORDS.has(text));

export function wordTerms({ words }: Phrase): Term[] {
  return words.flatMap(({ text, position }) =>
    spellingsOf(text).map((spelling) => ({
      text: spelling,
      covers: wordsAt(position),
      minTyped: 1,
    })),
  );
}

/** Each two neighbours run together: "latrobe", "stmarys", "highschool". */
export function joinedTerms({ words }: Phrase): Term[] {
  return words.flatMap((first, at) => {
    const second = words[at + 1];
    if (!second) return [];
    return spellingsOf(first.text).map((spelling) => ({
      text: spelling + second.text,
      covers: wordsAt(first.position, second.position),
      minTyped: spelling.length + 1,
    }));
  });
}

/**
 * Initials of the whole ("nsghs") and of its generic end ("calliope shs"), with and without the
 * fillers ("uow", "unsw").
 */
export function initialTerms({ words }: Phrase): Term[] {
  const main = withoutFillers(words);
  const genericEnds = main
    .map((_, from) => main.slice(from))
    .filter((end, from) => from > 0 && end.every(({ text }) => GENERIC_WORDS.has(text)));
  const withFillers =
    main.length < words.length ? [words, words.filter(({ text }) => text !== "the")] : [];

  return [main, ...withFillers, ...genericEnds]
    .filter((run) => run.length > 1)
    .map((run) => ({
      text: run.map(({ text }) => text[0]).join(""),
      covers: wordsAt(...run.map(({ position }) => position)),
      minTyped: Math.min(run.length, 3),
    }));
}

/** Spaces are ignored, so it doesn't matter where a word was split or joined. */
export function trigramsOf(text: string): Set<string> {
  const letters = plainWords(text).join("");
  return new Set(Array.from(letters.slice(2), (_, at) => letters.slice(at, at + 3)));
}
