import SearchableMap from "minisearch/SearchableMap";
import { setImmediate as nextTurn } from "node:timers/promises";
import { entriesOf, type Entry, type IndexedCampus } from "./entries";
import { initialTerms, joinedTerms, wordTerms, type Term } from "./terms";
import type { WordSet } from "./wordSets";

/** One place where a term occurs. */
export interface Posting {
  entry: Entry;
  covers: WordSet;
  minTyped: number;
  cost: number;
}

/** MiniSearch's radix tree, which finds terms by their start or within a number of edits. */
export type Vocabulary = SearchableMap<Posting[]>;

export interface CampusIndex {
  campuses: IndexedCampus[];
  words: Vocabulary;
  joined: Vocabulary;
  initials: Vocabulary;
}

/** Other requests get a turn after this many. */
const CAMPUSES_PER_TURN = 200;

function addTerms(vocabulary: Vocabulary, terms: Term[], entry: Entry, cost: number): void {
  for (const { text, covers, minTyped } of terms) {
    vocabulary.fetch(text, () => []).push({ entry, covers, minTyped, cost });
  }
}

export async function buildCampusIndex(campuses: IndexedCampus[]): Promise<CampusIndex> {
  const index: CampusIndex = {
    campuses,
    words: new SearchableMap(),
    joined: new SearchableMap(),
    initials: new SearchableMap(),
  };
  for (const [done, campus] of campuses.entries()) {
    if (done % CAMPUSES_PER_TURN === 0) await nextTurn();
    for (const { entry, phrases } of entriesOf(campus)) {
      for (const phrase of phrases) {
        addTerms(index.words, wordTerms(phrase), entry, phrase.cost);
        addTerms(index.joined, joinedTerms(phrase), entry, phrase.cost);
        addTerms(index.initials, initialTerms(phrase), entry, phrase.cost);
      }
    }
  }
  return index;
}
