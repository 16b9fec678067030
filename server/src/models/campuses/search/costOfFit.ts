import { COSTS } from "./costs";
import type { Entry } from "./entries";
import { firstOf, sizeOf, spanOf, without, type WordSet } from "./wordSets";

/** A long name isn't punished for every word of it. */
const MAX_UNTYPED_WORDS = 2;

function inOrder(title: WordSet, coveredByWord: WordSet[]): boolean {
  let previous = 0;
  for (const covered of coveredByWord) {
    const current = firstOf(covered & title);
    if (current !== 0 && current < previous) return false;
    previous = current || previous;
  }
  return true;
}

/** How far the typed words are from being the entry's name: its start, in order, with no gaps. */
export function costOfFit(entry: Entry, covered: WordSet, coveredByWord: WordSet[]): number {
  const typed = entry.title & covered;
  if (typed === 0) return COSTS.placeOnly;

  const untyped = without(entry.telling, covered);
  const startUntyped = sizeOf(untyped & firstOf(entry.title));
  return (
    COSTS.untypedWord * Math.min(sizeOf(untyped) + startUntyped, MAX_UNTYPED_WORDS) +
    COSTS.skippedWord * sizeOf(without(entry.title & spanOf(typed), typed)) +
    (inOrder(entry.title, coveredByWord) ? 0 : COSTS.outOfOrder)
  );
}
