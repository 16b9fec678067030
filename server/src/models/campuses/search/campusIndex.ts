import { LRUCache } from "lru-cache";
import SearchableMap from "minisearch/SearchableMap";
import { setImmediate as nextTurn } from "node:timers/promises";
import { toEntry, type Entry, type IndexedCampus } from "./entries";
import { initialTerms, joinedTerms, trigramsOf, wordTerms, type Term } from "./terms";
import type { WordSet } from "./wordSets";

/** One place where a term occurs. */
export interface Posting {
  entryNumber: number;
  covers: WordSet;
  minTyped: number;
  cost: number;
}

/** Words of an entry that a typed word may stand for, chained to its other hits in that entry. */
export interface Hit {
  covers: WordSet;
  cost: number;
  next: Hit | undefined;
}

export interface WordHits {
  byEntry: (Hit | undefined)[];
  entryNumbers: number[];
}

/** MiniSearch's radix tree, which finds terms by their start or within a number of edits. */
export type Vocabulary = SearchableMap<Posting[]>;

export interface CampusIndex {
  campuses: IndexedCampus[];
  entries: Entry[];
  words: Vocabulary;
  joined: Vocabulary;
  initials: Vocabulary;
  /** For each run of three letters, the numbers of the entries whose names hold it. */
  trigrams: SearchableMap<number[]>;
  commonWords: LRUCache<string, WordHits>;
}

/** Other requests get a turn after this many. */
const CAMPUSES_PER_TURN = 200;

function addTerms(vocabulary: Vocabulary, terms: Term[], entry: Entry, cost: number): void {
  for (const { text, covers, minTyped } of terms) {
    vocabulary.fetch(text, () => []).push({ entryNumber: entry.number, covers, minTyped, cost });
  }
}

export async function buildCampusIndex(campuses: IndexedCampus[]): Promise<CampusIndex> {
  const index: CampusIndex = {
    campuses,
    entries: [],
    words: new SearchableMap(),
    joined: new SearchableMap(),
    initials: new SearchableMap(),
    trigrams: new SearchableMap(),
    commonWords: new LRUCache({ max: 64 }),
  };
  for (const [done, campus] of campuses.entries()) {
    if (done % CAMPUSES_PER_TURN === 0) await nextTurn();
    for (const name of new Set([campus.name, campus.shortName, ...campus.aliases])) {
      const { entry, phrases } = toEntry(index.entries.length, campus, name);
      index.entries.push(entry);
      for (const trigram of trigramsOf(name))
        index.trigrams.fetch(trigram, () => []).push(entry.number);
      for (const phrase of phrases) {
        addTerms(index.words, wordTerms(phrase), entry, phrase.cost);
        addTerms(index.joined, joinedTerms(phrase), entry, phrase.cost);
        addTerms(index.initials, initialTerms(phrase), entry, phrase.cost);
      }
    }
  }
  return index;
}
