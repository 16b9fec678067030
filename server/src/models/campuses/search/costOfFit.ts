import { COSTS } from "./costs";
import type { Entry } from "./entries";
import { firstOf, sizeOf, spanOf, without, type WordSet } from "./wordSets";

/** A long name isn't punished for every word of it. */
const MAX_UNTYPED_WORDS = 2;

/** How far the typed words are from being the entry's name: its start, with no gaps. */
export function costOfFit(entry: Entry, covered: WordSet): number {
  const typed = entry.title & covered;
  if (typed === 0) return COSTS.placeOnly;

  const untyped = without(entry.telling, covered);
  const startUntyped = sizeOf(untyped & firstOf(entry.title));
  return (
    COSTS.untypedWord * Math.min(sizeOf(untyped) + startUntyped, MAX_UNTYPED_WORDS) +
    COSTS.skippedWord * sizeOf(without(entry.title & spanOf(typed), typed))
  );
}
