import SearchableMap from "minisearch/SearchableMap";
import { setImmediate as nextTurn } from "node:timers/promises";
import { toEntry, type Entry, type IndexedCampus, type Posting } from "./entries";
import { initialTerms, joinedTerms, trigramsOf, wordTerms, type Term } from "./terms";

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
}

/** Other work gets a turn after this many. One request takes several turns, so they are short. */
const CAMPUSES_PER_TURN = 10;

function addTerms(vocabulary: Vocabulary, terms: Term[], entry: Entry, cost: number): void {
  for (const { text, covers, minTyped } of terms) {
    const posting: Posting = {
      entry,
      covers,
      minTyped,
      cost,
      term: vocabulary.fetch(text, () => []),
    };
    posting.term.push(posting);
    entry.postings.push(posting);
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
