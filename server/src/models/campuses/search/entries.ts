import type { Campus } from "@outlend/shared/contracts/campuses";
import { plainWords } from "@outlend/shared/rules/spelling";
import { cityAround } from "../cities";
import { FILLER_WORDS, GENERIC_WORDS, spellingsOf, splitName } from "../names";
import { COSTS } from "./costs";

export interface IndexedCampus extends Campus {
  aliases: string[];
  postcode: string;
  prominence: number;
}

/** One word of an entry. Richmond High School in Richmond has two with the text "richmond". */
export interface Word {
  text: string;
  inPlace: boolean;
}

/** What a student might type for some words. Initials are in capitals, to keep them from words. */
export interface Term {
  text: string;
  words: Word[];
  cost: number;
}

/** A campus under one of its names. */
export interface Entry {
  campus: IndexedCampus;
  name: string;
  /** Without its branch, and without fillers such as "of". */
  nameWords: Word[];
  /** Those that tell it from other campuses, unlike "high" and "school". */
  tellingWords: Word[];
  /** For the name, and for the campus's branch and place. */
  terms: Term[];
}

const isTelling = ({ text }: Word): boolean => !GENERIC_WORDS.has(text);

const withoutFillers = (words: Word[]): Word[] =>
  words.filter(({ text }) => !FILLER_WORDS.has(text));

/** The runs of words that go by their initials: "uow", "unsw", and the end of "calliope shs". */
function initialledRuns(phrase: Word[]): Word[][] {
  const main = withoutFillers(phrase);
  const endings = main.map((_, from) => main.slice(from + 1));
  return [
    main,
    ...(main.length < phrase.length ? [phrase, phrase.filter(({ text }) => text !== "the")] : []),
    ...endings.filter((ending) => !ending.some(isTelling)),
  ].filter((run) => run.length > 1);
}

function termsFor(phrase: Word[], cost: number): Term[] {
  const spelledOut = phrase.flatMap((word) =>
    spellingsOf(word.text).map((text) => ({ text, words: [word], cost })),
  );
  const initials = initialledRuns(phrase).map((words) => ({
    text: words.map(({ text }) => text.charAt(0).toUpperCase()).join(""),
    words,
    cost,
  }));
  return [...spelledOut, ...initials];
}

export function toEntry(campus: IndexedCampus, name: string): Entry {
  const words = (phrase: string, inPlace = false): Word[] =>
    plainWords(phrase).map((text) => ({ text, inPlace }));
  const institution = words(splitName(name).institution);
  const place = [campus.locality, campus.region, campus.postcode];
  const terms = [
    ...termsFor(institution, 0),
    ...termsFor(words(splitName(campus.name).branch), COSTS.inPlace),
    ...place.flatMap((part) => termsFor(words(part, true), COSTS.inPlace)),
    ...termsFor(words(cityAround(campus), true), COSTS.inCity),
  ];
  const nameWords = withoutFillers(institution);
  return { campus, name, nameWords, tellingWords: nameWords.filter(isTelling), terms };
}
