import { LRUCache } from "lru-cache";
import SearchableMap from "minisearch/SearchableMap";
import { setImmediate as nextTurn } from "node:timers/promises";
import { toEntry, type Entry, type IndexedCampus } from "./entries";
import { initialTerms, joinedTerms, trigramsOf, wordTerms, type Term } from "./terms";
import type { WordSet } from "./wordSets";

/** Words of an entry that a typed word may stand for. */
export interface Hit {
  covers: WordSet;
  cost: number;
}

export type WordHits = Map<Entry, Hit[]>;

/** One place where a term occurs. */
export interface Posting extends Hit {
  entry: Entry;
  minTyped: number;
}

/** MiniSearch's radix tree, which finds terms by their start or within a number of edits. */
export type Vocabulary = SearchableMap<Posting[]>;

export interface CampusIndex {
  campuses: IndexedCampus[];
  entryCount: number;
  words: Vocabulary;
  joined: Vocabulary;
  initials: Vocabulary;
  /** For each run of three letters, the entries whose names hold it. */
  trigrams: SearchableMap<Entry[]>;
  commonWords: LRUCache<string, WordHits>;
}

/** Other work gets a turn after this many. One request takes several turns, so they are short. */
const CAMPUSES_PER_TURN = 10;

function addTerms(vocabulary: Vocabulary, terms: Term[], entry: Entry, cost: number): void {
  for (const { text, covers, minTyped } of terms) {
    vocabulary.fetch(text, () => []).push({ entry, covers, minTyped, cost });
  }
}

export async function buildCampusIndex(campuses: IndexedCampus[]): Promise<CampusIndex> {
  const index: CampusIndex = {
    campuses,
    entryCount: 0,
    words: new SearchableMap(),
    joined: new SearchableMap(),
    initials: new SearchableMap(),
    trigrams: new SearchableMap(),
    commonWords: new LRUCache({ max: 64 }),
  };
  for (const [done, campus] of campuses.entries()) {
    if (done % CAMPUSES_PER_TURN === 0) await nextTurn();
    for (const name of new Set([campus.name, campus.shortName, ...campus.aliases])) {
      const { entry, phrases } = toEntry(campus, name);
      index.entryCount += 1;
      for (const trigram of trigramsOf(name)) index.trigrams.fetch(trigram, () => []).push(entry);
      for (const phrase of phrases) {
        addTerms(index.words, wordTerms(phrase), entry, phrase.cost);
        addTerms(index.joined, joinedTerms(phrase), entry, phrase.cost);
        addTerms(index.initials, initialTerms(phrase), entry, phrase.cost);
      }
    }
  }
  return index;
}
