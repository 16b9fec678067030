import { plainWords } from "@outlend/shared/rules/spelling";
import SearchableMap from "minisearch/SearchableMap";
import { setImmediate as nextTurn } from "node:timers/promises";
import { toEntry, type Entry, type IndexedCampus } from "./entries";

export interface CampusIndex {
  campuses: IndexedCampus[];
  /** The entries that have each term, in a tree that finds terms by their start or despite typos. */
  terms: SearchableMap<Entry[]>;
  /** The entries whose name has each trigram. */
  trigrams: SearchableMap<Entry[]>;
}

/** Other work gets a turn after this many. One request takes several turns, so they are short. */
const CAMPUSES_PER_TURN = 10;

/** Runs of three letters. Spaces are ignored, so it doesn't matter where words were split. */
export function trigramsOf(words: string[]): Set<string> {
  const letters = words.join("");
  return new Set(Array.from(letters.slice(2), (_, at) => letters.slice(at, at + 3)));
}

export async function buildCampusIndex(campuses: IndexedCampus[]): Promise<CampusIndex> {
  const terms = new SearchableMap<Entry[]>();
  const trigrams = new SearchableMap<Entry[]>();
  for (const [done, campus] of campuses.entries()) {
    if (done % CAMPUSES_PER_TURN === 0) await nextTurn();
    for (const name of new Set([campus.name, campus.shortName, ...campus.aliases])) {
      const entry = toEntry(campus, name);
      for (const { text } of entry.terms) terms.fetch(text, () => []).push(entry);
      for (const text of trigramsOf(plainWords(name))) trigrams.fetch(text, () => []).push(entry);
    }
  }
  return { campuses, terms, trigrams };
}

export function startsAWord({ terms }: CampusIndex, text: string): boolean {
  return !terms.atPrefix(text).keys().next().done;
}
