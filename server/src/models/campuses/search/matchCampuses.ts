import { plainWords } from "@outlend/shared/rules/spelling";
import { GENERIC_WORDS } from "../names";
import type { CampusIndex } from "./campusIndex";
import { COSTS } from "./costs";
import type { Entry, IndexedCampus } from "./entries";
import { findLookAlikes } from "./lookAlikes";
import { matchEntry, type EntryMatch, type TypedWord } from "./matchEntry";
import { meaningsOf } from "./meanings";
import { rewritesOf } from "./rewrites";

const MAX_WORDS = 12;
const MAX_LETTERS = 40;
const MAX_DROPPED_WORDS = 3;
/** A campus that costs this much more than the best one is noise. */
const COST_WINDOW = 12;
/** When even the best match costs more than this, the query was probably misread. */
const DOUBTFUL_COST = 16;

/** A match has every required word, so only the entries with the rarest of them need a look. */
function candidatesFor({ terms }: CampusIndex, typed: TypedWord[]): Entry[] {
  const size = (lists: Entry[][]): number => lists.reduce((sum, list) => sum + list.length, 0);
  const [rarest = []] = typed
    .filter(({ required }) => required)
    .map(({ meanings }) => Array.from(meanings.keys(), (term) => terms.get(term) ?? []))
    .sort((a, b) => size(a) - size(b));
  const candidates = new Set<Entry>();
  for (const entries of rarest) for (const entry of entries) candidates.add(entry);
  return [...candidates];
}

function matchWords(index: CampusIndex, words: string[], cost: number): EntryMatch[] {
  const allGeneric = words.every((word) => GENERIC_WORDS.has(word));
  const typed = words.map((word) => ({
    meanings: meaningsOf(index, word),
    required: allGeneric || !GENERIC_WORDS.has(word),
  }));
  return candidatesFor(index, typed)
    .map((entry) => matchEntry(entry, typed, cost))
    .filter((match) => match !== undefined);
}

/** The campuses that a query may mean, each once, in no order. */
export function matchCampuses(
  index: CampusIndex,
  query: string,
  wanted: (campus: IndexedCampus) => boolean,
): EntryMatch[] {
  const typed = plainWords(query)
    .slice(0, MAX_WORDS)
    .map((word) => word.slice(0, MAX_LETTERS));

  const cheapest = new Map<IndexedCampus, EntryMatch>();
  let leastCost = Infinity;
  function consider(matches: EntryMatch[]): void {
    for (const match of matches) {
      const { campus } = match.entry;
      if (!wanted(campus) || match.cost >= (cheapest.get(campus)?.cost ?? Infinity)) continue;
      cheapest.set(campus, match);
      leastCost = Math.min(leastCost, match.cost);
    }
  }

  consider(matchWords(index, typed, 0));
  for (const words of rewritesOf(index, typed)) consider(matchWords(index, words, COSTS.rewritten));
  if (leastCost > DOUBTFUL_COST) consider(findLookAlikes(index, typed));
  // The query may end in a suburb other than the one that the campus is listed under.
  for (let dropped = 1; dropped <= MAX_DROPPED_WORDS; dropped += 1) {
    const cost = COSTS.lastWordDropped * dropped;
    if (cost < leastCost) consider(matchWords(index, typed.slice(0, -dropped), cost));
  }
  return [...cheapest.values()].filter(({ cost }) => cost <= leastCost + COST_WINDOW);
}
