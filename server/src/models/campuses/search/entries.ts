import type { Campus } from "@outlend/shared/contracts/campuses";
import { plainWords } from "@outlend/shared/rules/spelling";
import { FILLER_WORDS, GENERIC_WORDS, splitName } from "../names";
import { cityAround } from "./cities";
import { COSTS } from "./costs";
import { wordsAt, type WordSet } from "./wordSets";

export interface IndexedCampus extends Campus {
  aliases: string[];
  postcode: string;
  prominence: number;
}

/** Neighbouring words of an entry, such as its suburb. */
export interface Phrase {
  words: { text: string; position: number }[];
  cost: number;
}

/** Words of an entry that a typed word may stand for. */
export interface Hit {
  covers: WordSet;
  cost: number;
}

/** One place where a term occurs. */
export interface Posting extends Hit {
  entry: Entry;
  minTyped: number;
  /** Every posting of the same term, which also serves to identify it. */
  term: Posting[];
}

/** One name by which a campus is known, followed by its branch, place and kind. */
export interface Entry {
  campus: IndexedCampus;
  name: string;
  words: string[];
  /** The name's own words, fillers aside. */
  title: WordSet;
  /** Those of them that tell it from other campuses. */
  telling: WordSet;
  place: WordSet;
  postings: Posting[];
}

export function toEntry(campus: IndexedCampus, name: string): { entry: Entry; phrases: Phrase[] } {
  const words: string[] = [];
  // The limits add up to less than the 31 positions of a WordSet.
  function phrase(text: string, limit: number, cost: number): Phrase {
    const from = words.length;
    words.push(...plainWords(text).slice(0, limit));
    return { cost, words: words.slice(from).map((text, at) => ({ text, position: from + at })) };
  }
  const setOf = (some: Phrase["words"]): WordSet => wordsAt(...some.map((word) => word.position));

  const institution = phrase(splitName(name).institution, 13, 0);
  const branch = phrase(splitName(campus.name).branch, 6, COSTS.inBranch);
  const place = [
    phrase(campus.locality, 4, COSTS.inPlace),
    phrase(campus.region, 2, COSTS.inPlace),
    phrase(campus.postcode, 2, COSTS.inPlace),
    phrase(cityAround(campus), 2, COSTS.inCity),
  ];
  const kind = phrase(words.includes(campus.kind) ? "" : campus.kind, 1, COSTS.kindOnly);

  const title = institution.words.filter(({ text }) => !FILLER_WORDS.has(text));
  // The suburb tells in "Randwick High School", but is an afterthought in "Marist College Ashgrove".
  const suburb = plainWords(campus.locality);
  const telling = title.filter(
    ({ text }, at) => !GENERIC_WORDS.has(text) && (at < 2 || !suburb.includes(text)),
  );
  return {
    phrases: [institution, branch, ...place, kind],
    entry: {
      campus,
      name,
      words,
      title: setOf(title),
      telling: setOf(telling),
      place: setOf(place.flatMap((part) => part.words)),
      postings: [],
    },
  };
}
